import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { colors, radii, sizes, spacing } from '../constants/theme';

/** A centered message in place of content. `action` is an optional `{ label, onPress }`. */
export function EmptyState({ icon, title, message, action }) {
  return (
    <View style={styles.container}>
      <View style={styles.emblem}>
        <Icon name={icon} color="primary" size={sizes.iconLarge} />
      </View>
      {title && (
        <AppText variant="heading" role="heading" isCentered>
          {title}
        </AppText>
      )}
      {message && (
        <AppText color="textMuted" isCentered>
          {message}
        </AppText>
      )}
      {action && <Button variant="secondary" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl
  },
  emblem: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.primaryTint
  },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.xl }
});
