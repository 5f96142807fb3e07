import { FlashList } from '@shopify/flash-list';
import { useListBehaviour } from './useListBehaviour';

// Holding the reader's position would leave a new first row above the edge of the screen.
const FREE_POSITION = { disabled: true };

export const idOf = (record) => record.id;

/** For long lists that keep their order, and can jump to any row. */
export const List = ({ onRefresh, ...props }) => (
  <FlashList maintainVisibleContentPosition={FREE_POSITION} {...useListBehaviour(onRefresh)} {...props} />
);
