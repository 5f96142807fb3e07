import { useInfiniteQuery } from '@tanstack/react-query';
import { api } from './client';

const itemsOf = ({ pages }) => pages.flatMap((page) => page.items);

/** A paged route as one list: `data` is the items so far. Its key is `[path, params]`, so `[path]` invalidates it. */
export const usePagedQuery = (path, params = {}, options) =>
  useInfiniteQuery({
    queryKey: [path, params],
    queryFn: async ({ pageParam, signal }) =>
      (await api.get(path, { params: { ...params, cursor: pageParam }, signal })).data,
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: itemsOf,
    ...options,
  });
