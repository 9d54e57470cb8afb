import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { colors, COMPACT_FONT_SCALE, radii, spacing } from '../constants/theme';

const TONES = {
  neutral: { color: 'textMuted', background: 'surfaceMuted' },
  success: { color: 'success', background: 'successTint' },
  warning: { color: 'warning', background: 'warningTint' },
  error: { color: 'danger', background: 'dangerTint' },
  overlay: { color: 'onPrimary', background: 'scrim' }
};

/** A short status label. The 'overlay' tone is legible on any photo. */
export function Badge({ label, tone = 'neutral', style }) {
  const { color, background } = TONES[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      <AppText
        variant="captionStrong"
        color={color}
        numberOfLines={tone === 'overlay' ? 2 : 1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radii.control
  }
});
