import { useTranslation } from 'react-i18next';

import { RolePicker } from './RolePicker';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRoleUpdate } from '../../hooks/useMe';
import { formatMonth } from '../../libs/dates';
import { IconCircle } from '../IconCircle';
import { ListRow } from '../ListRow';

/** The user's address and role. A new role shows at once, and reverts if it is not saved. */
export function Profile({ me }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const roleUpdate = useRoleUpdate();

  return (
    <>
      <ListRow
        title={me.email}
        subtitle={t('settings.memberSince', { month: formatMonth(me.createdAt) })}
        leading={<IconCircle icon="user" />}
      />
      <RolePicker
        value={roleUpdate.isPending ? roleUpdate.variables : me.role}
        disabledReason={isOnline ? null : t('settings.roleOffline')}
        onChange={(role) => roleUpdate.mutate(role)}
      />
    </>
  );
}
