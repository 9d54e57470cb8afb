import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { Badge } from '../Badge';
import { Picture } from '../Picture';

/**
 * Shows `panes`, each `{ image, label }`, uncropped in a row or, if `isStacked`, in a column.
 * Calls `onLoad(mediaKey)` or `onError()` for each image.
 */
export function PicturePanes({ panes, aspectRatio, isStacked, onLoad, onError }) {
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
            onError={onError}
          />
          {panes.length > 1 && <Badge tone="overlay" label={label} style={styles.label} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { alignSelf: 'stretch', gap: spacing.xxs },
  row: { flexDirection: 'row' },
  rowPane: { flex: 1 },
  label: { position: 'absolute', left: spacing.sm, bottom: spacing.sm, maxWidth: '85%' }
});
