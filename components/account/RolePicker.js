import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ROLES, UNSET_ROLE } from '../../constants/account';
import { spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { Chip } from '../Chip';

/** At most one role; pressing the selected one clears it. */
export function RolePicker({ value, disabledReason, onChange }) {
  const { t } = useTranslation();

  return (
    <View>
      <AppText variant="labelStrong">{t('account.role')}</AppText>
      <View style={styles.chips}>
        {ROLES.map((role) => (
          <Chip
            key={role}
            label={t(`role.${role}`)}
            isSelected={role === value}
            disabled={Boolean(disabledReason)}
            onPress={() => onChange(role === value ? UNSET_ROLE : role)}
          />
        ))}
      </View>
      <AppText variant="label" color="textMuted">
        {disabledReason ?? t('account.roleHint')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingVertical: spacing.xxs
  }
});
