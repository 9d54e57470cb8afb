import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LedgerRow, PaymentRow, QuotaRow } from '../components/activity/ActivityRows';
import { EmptyState } from '../components/EmptyState';
import { PagedList } from '../components/PagedList';
import { Screen } from '../components/Screen';
import { SegmentedControl } from '../components/SegmentedControl';
import { spacing } from '../constants/theme';
import { useActivityLists } from '../hooks/useActivity';

const TABS = {
  quota: { Row: QuotaRow, icon: 'zap' },
  ledger: { Row: LedgerRow, icon: 'book-open' },
  payments: { Row: PaymentRow, icon: 'credit-card' }
};

export function ActivityScreen() {
  const { t } = useTranslation();
  const [tab, setTab] = useState('quota');
  const query = useActivityLists()[tab];
  const { Row, icon } = TABS[tab];
  const tabOptions = Object.keys(TABS).map((value) => ({
    value,
    label: t(`activity.tabs.${value}.label`)
  }));

  return (
    <Screen>
      <View style={styles.tabs}>
        <SegmentedControl
          label={t('activity.title')}
          options={tabOptions}
          value={tab}
          onChange={setTab}
        />
      </View>
      <PagedList
        key={tab}
        query={query}
        emptyState={
          <EmptyState
            icon={icon}
            title={t('activity.empty')}
            message={t(`activity.tabs.${tab}.emptyHint`)}
          />
        }
        caption={t(`activity.tabs.${tab}.description`)}
        renderItem={({ item }) => <Row record={item} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { padding: spacing.lg, paddingBottom: spacing.sm }
});
