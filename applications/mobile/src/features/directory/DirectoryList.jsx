import { syncNow } from '@shared/catalogue';
import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useState } from 'react';

const DRAW_DISTANCE = 250;
// About a screenful at once, since each batch costs a layout of its own.
const FIRST_BATCH = { initialDrawBatchSize: 7 };
// Rows are replaced, not added above the reader, so there is no position to hold.
const FREE_POSITION = { disabled: true };

/** A list of catalogue records, which syncs when it is pulled down. */
export function DirectoryList(props) {
  const [refreshing, setRefreshing] = useState(false);
  // New rows are drawn first where they can be seen, and beyond the edges a moment later.
  const settled = useDeferredValue(props.data, null) === props.data;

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
      drawDistance={settled ? DRAW_DISTANCE : 0}
      overrideProps={FIRST_BATCH}
      onRefresh={refresh}
      refreshing={refreshing}
      {...props}
    />
  );
}

export const idOf = (record) => record.id;
