import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { colors, radii, sizes, spacing } from '../constants/theme';

const TONES = {
  info: { icon: 'info', color: 'textMuted', background: 'surfaceMuted' },
  success: { icon: 'check-circle', color: 'success', background: 'successTint' },
  warning: { icon: 'alert-triangle', color: 'warning', background: 'warningTint' },
  error: { icon: 'alert-circle', color: 'danger', background: 'dangerTint' }
};

/** An inline banner. `action` is an optional `{ label, onPress }`. */
export function Notice({ tone = 'info', title, message, action }) {
  const { icon, color, background } = TONES[tone];

  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <View style={styles.icon}>
        <Icon name={icon} color={color} size={sizes.iconSmall} />
      </View>
      <View style={styles.content}>
        {title && (
          <AppText variant="labelStrong" color={color}>
            {title}
          </AppText>
        )}
        {message && (
          <AppText variant="label" color={color}>
            {message}
          </AppText>
        )}
        {action && <Button variant="link" style={styles.action} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control
  },
  icon: { paddingTop: sizes.border },
  content: { flex: 1, gap: spacing.xxs },
  action: { alignSelf: 'flex-start', marginBottom: -spacing.sm }
});
