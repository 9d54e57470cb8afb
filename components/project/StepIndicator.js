import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, COMPACT_FONT_SCALE, radii, spacing } from '../../constants/theme';
import { AppText } from '../AppText';

const STEPS = ['photo', 'fabric', 'style', 'review'];

export function StepIndicator({ step }) {
  const { t } = useTranslation();
  const currentIndex = STEPS.indexOf(step);
  const label = t('steps.position', {
    number: currentIndex + 1,
    total: STEPS.length,
    name: t(`steps.${step}`)
  });

  return (
    <View accessible aria-label={label} style={styles.steps}>
      {STEPS.map((name, index) => {
        const isReached = index <= currentIndex;
        return (
          <View key={name} style={styles.step}>
            <View style={[styles.bar, isReached && styles.reachedBar]} />
            <AppText
              variant={isReached ? 'captionStrong' : 'caption'}
              color={isReached ? 'text' : 'textMuted'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {t(`steps.${name}`)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: spacing.sm },
  step: { flex: 1, gap: spacing.xs },
  bar: { height: spacing.xs, borderRadius: radii.round, backgroundColor: colors.border },
  reachedBar: { backgroundColor: colors.primary }
});
