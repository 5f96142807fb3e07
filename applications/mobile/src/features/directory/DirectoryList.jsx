import { syncNow } from '@shared/catalogue';
import { List } from '@shared/components';
import { useDeferredValue } from 'react';

const DRAW_DISTANCE = 250;
// About a screenful at once, since each batch costs a layout of its own.
const FIRST_BATCH = { initialDrawBatchSize: 7 };

/** A list of catalogue records, which syncs when it is pulled down. */
export function DirectoryList(props) {
  // New rows are drawn first where they can be seen, and beyond the edges a moment later.
  const settled = useDeferredValue(props.data, null) === props.data;
  return <List drawDistance={settled ? DRAW_DISTANCE : 0} overrideProps={FIRST_BATCH} onRefresh={syncNow} {...props} />;
}
