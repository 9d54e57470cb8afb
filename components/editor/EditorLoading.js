import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { Picture } from '../Picture';

const PHOTO_OPACITY = 0.4;

/** The editor's dark canvas with `photo` dimmed, until its project has loaded. */
export function EditorLoading({ photo }) {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.canvas}>
      {photo && <Picture image={photo} contentFit="contain" style={styles.photo} />}
      <ActivityIndicator size="large" color={colors.onPrimary} />
      <AppText variant="bodyStrong" color="onPrimary">
        {t('review.analyzing')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    backgroundColor: colors.viewer
  },
  photo: { ...StyleSheet.absoluteFill, opacity: PHOTO_OPACITY, backgroundColor: colors.viewer }
});
