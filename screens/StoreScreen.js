import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { EmptyState } from '../components/EmptyState';
import { FooterHint } from '../components/FooterHint';
import { ListRowSkeletons } from '../components/ListRow';
import { Notice } from '../components/Notice';
import { QueryFallback } from '../components/QueryFallback';
import { PackOption } from '../components/store/PackOption';
import { PendingPurchaseNotice } from '../components/store/PendingPurchaseNotice';
import { StoreLayout } from '../components/store/StoreLayout';
import { spacing } from '../constants/theme';
import { useIsOnline } from '../hooks/useIsOnline';
import { useMe } from '../hooks/useMe';
import { useCreditPacks, usePurchase } from '../hooks/usePurchases';
import { usePendingReceipts } from '../hooks/useReceipts';
import { useServices } from '../hooks/useServices';
import { getErrorMessage } from '../libs/errors';

const SKELETON_COUNT = 3;

function UnavailableStore() {
  const { t } = useTranslation();

  return (
    <StoreLayout>
      <Card isPadded={false}>
        <EmptyState
          icon="shopping-bag"
          title={t('store.unavailable')}
          message={t('store.unavailableHint')}
        />
      </Card>
    </StoreLayout>
  );
}

function PurchaseFooter({ pack }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: me } = useMe();
  const purchase = usePurchase();
  const { receipts, isVerifying } = usePendingReceipts();

  function getDisabledReason() {
    if (!isOnline) return t('store.offline');
    // A purchase must carry the account's id.
    if (!me) return t('store.accountMissing');
    const isPending = receipts.some(({ productId }) => productId === pack.productId);
    return isPending && !isVerifying ? t('store.packPending') : null;
  }

  const disabledReason = getDisabledReason();

  return (
    <>
      {purchase.isError && (
        <Notice
          tone={purchase.error.code === 'purchase_deferred' ? 'info' : 'error'}
          message={getErrorMessage(purchase.error)}
        />
      )}
      {disabledReason && <FooterHint message={disabledReason} />}
      <Button
        label={t('store.buy', { count: pack.units, price: pack.displayPrice })}
        isDisabled={Boolean(disabledReason)}
        isLoading={purchase.isPending || isVerifying}
        onPress={() => purchase.mutate(pack.productId)}
      />
    </>
  );
}

function PackStore() {
  const { t } = useTranslation();
  const packs = useCreditPacks();
  const [selectedId, setSelectedId] = useState(null);
  if (packs.data?.length === 0) return <UnavailableStore />;
  const selectedPack = packs.data?.find((pack) => pack.productId === selectedId) ?? packs.data?.[0];

  return (
    <StoreLayout footer={selectedPack && <PurchaseFooter pack={selectedPack} />}>
      <PendingPurchaseNotice />
      {packs.data ? (
        <View role="radiogroup" aria-label={t('store.packs')} style={styles.packs}>
          {packs.data.map((pack) => (
            <PackOption
              key={pack.productId}
              pack={pack}
              isSelected={pack === selectedPack}
              onSelect={() => setSelectedId(pack.productId)}
            />
          ))}
        </View>
      ) : (
        <QueryFallback query={packs} skeleton={<ListRowSkeletons count={SKELETON_COUNT} />} />
      )}
    </StoreLayout>
  );
}

export function StoreScreen() {
  return useServices().billing ? <PackStore /> : <UnavailableStore />;
}

const styles = StyleSheet.create({
  packs: { gap: spacing.sm }
});
