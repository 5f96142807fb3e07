import { View } from './elements';
import { idOf, List } from './List';
import { Skeleton } from './Skeleton';
import { ErrorState, QueryState } from './States';

const Gap = () => <View className="h-2" />;

/** What follows the rows: the next page loading, or why it or a refresh failed. */
function ListEnd({ query }) {
  if (!query.data?.length) return null;
  if (query.isFetchingNextPage) return <Skeleton rows={1} />;
  if (!query.isError) return null;
  return <ErrorState error={query.error} onRetry={query.isFetchNextPageError ? query.fetchNextPage : query.refetch} />;
}

/** The list of a `usePagedQuery`, in all of its states. `renderItem(item)` draws a card; `header` scrolls with them. */
export function PagedList({ query, renderItem, empty, header }) {
  return (
    <List
      data={query.data ?? []}
      keyExtractor={idOf}
      renderItem={({ item }) => renderItem(item)}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={header && <View className="gap-3 pb-3">{header}</View>}
      ListEmptyComponent={
        <QueryState query={query} empty={empty}>
          {() => null}
        </QueryState>
      }
      ListFooterComponent={<ListEnd query={query} />}
      onEndReached={() => query.hasNextPage && !query.isFetching && !query.isError && query.fetchNextPage()}
      onRefresh={query.refetch}
      contentContainerStyle={{ padding: 12 }}
    />
  );
}
