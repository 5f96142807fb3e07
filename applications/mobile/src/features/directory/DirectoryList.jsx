import { syncNow } from '@shared/catalogue';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';

// Rows are replaced, not added above the reader, so there is no position to hold.
const FREE_POSITION = { disabled: true };

/** A list of catalogue records, which syncs when it is pulled down. */
export function DirectoryList(props) {
  const [refreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    await syncNow();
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

export const idOf = (record) => record.id;
