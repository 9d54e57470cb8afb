import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { formatDayAndTime } from '../../libs/dates';
import { joinDetails } from '../../libs/generation';
import { formatPaymentAmount } from '../../libs/purchases';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { IconCircle } from '../IconCircle';
import { ListRow } from '../ListRow';

const QUOTA_ICONS = {
  generation: 'image',
  refund: 'rotate-ccw',
  purchase: 'shopping-bag',
  grant: 'gift',
  revocation: 'corner-up-left'
};
const PAYMENT_TONES = { completed: 'success', pending: 'warning', refunded: 'neutral' };

/** A row for a change of `delta` credits, with `caption` below the number. */
function BalanceChangeRow({ icon, title, at, delta, caption }) {
  const isGain = delta > 0;

  return (
    <ListRow
      accessible
      role="listitem"
      title={title}
      subtitle={formatDayAndTime(at)}
      leading={<IconCircle icon={icon} tone={isGain ? 'success' : 'neutral'} />}
      trailing={
        <View style={styles.trailing}>
          <AppText variant="bodyStrong" color={isGain ? 'success' : 'text'}>
            {isGain ? `+${delta}` : `−${-delta}`}
          </AppText>
          <AppText variant="label" color="textMuted">
            {caption}
          </AppText>
        </View>
      }
    />
  );
}

export function QuotaRow({ record }) {
  const { t } = useTranslation();
  // The server records a store's refund as a negative grant.
  const reason = record.reason === 'grant' && record.delta < 0 ? 'revocation' : record.reason;

  return (
    <BalanceChangeRow
      icon={QUOTA_ICONS[reason]}
      title={t(`activity.reason.${reason}`)}
      at={record.at}
      delta={record.delta}
      caption={t('activity.balanceAfter', { count: record.balanceAfter })}
    />
  );
}

export function LedgerRow({ record }) {
  const { t } = useTranslation();
  const isCredit = record.type === 'credit';

  return (
    <BalanceChangeRow
      icon={isCredit ? 'arrow-down-left' : 'arrow-up-right'}
      title={record.description}
      at={record.at}
      delta={isCredit ? record.units : -record.units}
      caption={t(`activity.ledgerType.${record.type}`)}
    />
  );
}

export function PaymentRow({ record }) {
  const { t } = useTranslation();
  const amount = formatPaymentAmount(record);

  return (
    <ListRow
      accessible
      role="listitem"
      title={t('common.credits', { count: record.units })}
      subtitle={joinDetails(t(`activity.store.${record.store}`), formatDayAndTime(record.at))}
      trailing={
        <View style={styles.trailing}>
          {amount && <AppText variant="bodyStrong">{amount}</AppText>}
          <Badge
            label={t(`activity.paymentStatus.${record.status}`)}
            tone={PAYMENT_TONES[record.status]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end', gap: spacing.xxs }
});
