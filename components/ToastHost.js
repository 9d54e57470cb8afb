import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import FlashMessage, { hideMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { colors, radii, shadows, sizes, spacing } from '../constants/theme';

const TOAST_DURATION_MS = 3500;
const ICONS = { default: 'info', success: 'check-circle', danger: 'alert-circle' };

function Toast({ message }) {
  const insets = useSafeAreaInsets();

  // The library's own timer outlives a host that unmounts while the toast slides in.
  useEffect(() => {
    const timer = setTimeout(() => hideMessage(), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <View
      role="alert"
      style={[styles.toast, { marginTop: insets.top + sizes.header + spacing.sm }]}
    >
      <Icon name={ICONS[message.type]} color="onPrimary" />
      <AppText color="onPrimary" style={styles.text}>
        {message.message}
      </AppText>
    </View>
  );
}

export function ToastHost() {
  return <FlashMessage position="top" autoHide={false} MessageComponent={Toast} />;
}

const styles = StyleSheet.create({
  toast: {
    pointerEvents: 'none',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.text,
    ...shadows.floating
  },
  text: { flex: 1 }
});
