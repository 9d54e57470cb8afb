import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

/** A card of `items`, each `{ icon, label, onPress, isDestructive?, opensScreen? }`. */
export function SettingsGroup({ items }) {
  return (
    <Card isPadded={false}>
      {items.map(({ icon, label, onPress, isDestructive = false, opensScreen = true }, index) => (
        <Touchable key={label} aria-label={label} onPress={onPress} style={styles.row}>
          <Icon name={icon} color={isDestructive ? 'danger' : 'textMuted'} />
          <View style={[styles.content, index > 0 && styles.divided]}>
            <AppText color={isDestructive ? 'danger' : 'text'} style={styles.label}>
              {label}
            </AppText>
            {opensScreen && <Icon name="chevron-right" color="textMuted" />}
          </View>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingLeft: spacing.lg },
  content: {
    flex: 1,
    minHeight: sizes.roundButton,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingRight: spacing.md
  },
  divided: { borderTopWidth: sizes.border, borderTopColor: colors.border },
  label: { flex: 1 }
});
