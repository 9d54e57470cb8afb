import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RolePicker } from './RolePicker';
import { colors, sizes, spacing } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRoleUpdate } from '../../hooks/useMe';
import { formatMonth } from '../../libs/dates';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconCircle } from '../IconCircle';

/** The user's address and role. A new role shows at once, and reverts if it is not saved. */
export function ProfileCard({ me }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const roleUpdate = useRoleUpdate();

  return (
    <Card>
      <View style={styles.identity}>
        <IconCircle icon="user" />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{me.email}</AppText>
          <AppText variant="label" color="textMuted">
            {t('settings.memberSince', { month: formatMonth(me.createdAt) })}
          </AppText>
        </View>
      </View>
      <View style={styles.role}>
        <RolePicker
          value={roleUpdate.isPending ? roleUpdate.variables : me.role}
          disabledReason={isOnline ? null : t('settings.roleOffline')}
          onChange={(role) => roleUpdate.mutate(role)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
  role: {
    paddingTop: spacing.md,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border
  }
});
