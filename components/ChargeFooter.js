import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Notice } from './Notice';
import { spacing } from '../constants/theme';
import { useIsOnline } from '../hooks/useIsOnline';
import { getErrorMessage } from '../libs/errors';

/**
 * The footer of a screen that spends credits: the cost, the balance and the button, which is
 * disabled offline, when `balance` is below `cost`, or while there is a `blockedReason`.
 * An undefined `balance` does not disable it; the server then decides.
 */
export function ChargeFooter({
  label,
  cost,
  balance,
  blockedReason,
  mutation,
  onPress,
  onGetMore
}) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isBalanceLow = balance < cost;

  function getDisabledReason() {
    if (!isOnline) return t('charge.offline');
    if (isBalanceLow) return t('charge.lowBalance', { count: balance });
    return blockedReason;
  }

  const disabledReason = getDisabledReason();
  const balanceText = balance !== undefined && t('charge.balance', { count: balance });

  return (
    <>
      {mutation.isError && <Notice tone="error" message={getErrorMessage(mutation.error)} />}
      <View style={styles.summary}>
        <View style={styles.text}>
          <AppText variant="bodyStrong">{t('charge.cost', { count: cost })}</AppText>
          <AppText variant="label" color={isBalanceLow ? 'danger' : 'textMuted'} aria-live="polite">
            {disabledReason ?? balanceText}
          </AppText>
        </View>
        {isBalanceLow && <Button variant="link" label={t('charge.getMore')} onPress={onGetMore} />}
      </View>
      <Button
        label={label}
        isDisabled={Boolean(disabledReason) && !mutation.isPending}
        isLoading={mutation.isPending}
        onPress={onPress}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 }
});
