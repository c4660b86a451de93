import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { pagedQuery } from '../services/pagedQuery';

/** A `pagedQuery` as one growing list, for `PagedList`. */
export function usePages(options) {
  const result = useInfiniteQuery(options);
  const items = useMemo(() => result.data?.pages.flatMap((page) => page.items) ?? [], [result.data]);
  return { ...result, items };
}

export const usePagedQuery = (queryKey, path, query, options) => usePages(pagedQuery(queryKey, path, query, options));
