import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { colors } from '../constants/theme';
import { useIsOnline } from '../hooks/useIsOnline';

/** A `refreshControl` that spins until the promise of `onRefresh` settles. */
export function PullToRefresh({ onRefresh, ...controlProps }) {
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  // On Android the scroll view passes its content and style to this element.
  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      {...controlProps}
    />
  );
}
