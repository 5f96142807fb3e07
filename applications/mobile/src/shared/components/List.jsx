import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';

// Holding the reader's position would leave a new first row above the edge of the screen.
const FREE_POSITION = { disabled: true };

export const idOf = (record) => record.id;

/** A FlashList that calls `onRefresh` when it is pulled down, and shows a spinner until that settles. */
export function List({ onRefresh, ...props }) {
  const [refreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    await onRefresh();
    setRefreshing(false);
  }

  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={FREE_POSITION}
      onRefresh={refresh}
      refreshing={refreshing}
      {...props}
    />
  );
}
