import { useState } from 'react';

/** The props that every list shares. A list that is pulled down calls `onRefresh`, and spins until that settles. */
export function useListBehaviour(onRefresh) {
  const [refreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    await onRefresh();
    setRefreshing(false);
  }

  return {
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
    ...(onRefresh && { onRefresh: refresh, refreshing }),
  };
}
