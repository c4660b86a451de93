import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { api } from '../services/ApiService';

/** An `{items, next}` route as one growing list, for `PagedList`. */
export function usePagedQuery(queryKey, path, query, options) {
  const result = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => api.get(path, { ...query, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    ...options,
  });
  const items = useMemo(() => result.data?.pages.flatMap((page) => page.items) ?? [], [result.data]);
  return { ...result, items };
}
