import { StyleSheet, View } from 'react-native';

import { PaneLabel } from './PaneLabel';
import { spacing } from '../../constants/theme';
import { Picture } from '../Picture';

/**
 * Shows `panes`, each `{ image, label }`, in a row or, if `isStacked`, in a column. Calls
 * `onLoad(mediaKey)` for each image. Other props go to each `Picture`.
 */
export function PicturePanes({ panes, aspectRatio, isStacked, onLoad, ...pictureProps }) {
  return (
    <View style={[styles.panes, !isStacked && styles.row]}>
      {panes.map(({ image, label }) => (
        <View key={image.mediaKey} style={!isStacked && styles.rowPane}>
          <Picture
            image={image}
            label={label}
            style={{ aspectRatio }}
            transition={0}
            onLoad={() => onLoad?.(image.mediaKey)}
            {...pictureProps}
          />
          {panes.length > 1 && <PaneLabel label={label} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { alignSelf: 'stretch', gap: spacing.xxs },
  row: { flexDirection: 'row' },
  rowPane: { flex: 1 }
});
