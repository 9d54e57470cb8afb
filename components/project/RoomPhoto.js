import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { usePhotoSize } from '../../hooks/usePhotoSize';
import { Picture } from '../Picture';

const MAX_HEIGHT_FRACTION = 0.42;

/** The whole of `photo` between the page margins. `children` overlay it at exactly its size. */
export function RoomPhoto({ photo, children }) {
  const { t } = useTranslation();
  const size = usePhotoSize(photo, { margin: spacing.lg, heightFraction: MAX_HEIGHT_FRACTION });

  return (
    <View style={styles.frame}>
      <View style={size}>
        <Picture image={photo} label={t('photo.preview')} style={StyleSheet.absoluteFill} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted
  }
});
