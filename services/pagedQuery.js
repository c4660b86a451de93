import { InfiniteQueryObserver } from '@tanstack/react-query';

import { api } from './ApiService';
import { queryClient } from './QueryService';

/** The options that read an `{items, next}` route page by page. */
export const pagedQuery = (queryKey, path, query, options) => ({
  queryKey,
  queryFn: ({ pageParam }) => api.get(path, { ...query, cursor: pageParam }),
  initialPageParam: null,
  getNextPageParam: (page) => page.next,
  ...options,
});

/** Loads a list and lets `refresh` reach it while no screen shows it. Returns the function that stops this. */
export const keepLoaded = (options) => new InfiniteQueryObserver(queryClient, options).subscribe(() => {});
