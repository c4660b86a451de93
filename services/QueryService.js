import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { milliseconds } from 'date-fns/milliseconds';

import { storageKey } from '../stores/persistence';
import { showError } from './ErrorService';

const OFFLINE_PAGES = 2;

export const queryClient = new QueryClient({
  defaultOptions: {
    // Calls are always tried, so that each one either works or says why not.
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true, gcTime: milliseconds({ days: 14 }) },
    mutations: { networkMode: 'always' },
  },
  queryCache: new QueryCache({
    onError(error, query) {
      if (error.code === 'timeout') showError(error, () => queryClient.refetchQueries({ type: 'active', stale: true }));
      // What the server no longer shows must not linger in the cache.
      if (error.status === 404) query.setState({ data: undefined });
    },
  }),
  mutationCache: new MutationCache({
    onError(error, variables, _result, mutation) {
      // Running it again also repeats the mutation's own callbacks.
      if (!mutation.meta?.silent) showError(error, () => mutation.execute(variables).catch(() => {}));
    },
  }),
});

const firstPages = (data) =>
  data.pages
    ? { pages: data.pages.slice(0, OFFLINE_PAGES), pageParams: data.pageParams.slice(0, OFFLINE_PAGES) }
    : data;

/** Only queries marked `meta: { offline: true }` are kept on the device. */
export const persistOptions = {
  persister: createAsyncStoragePersister({ storage: AsyncStorage, key: storageKey('cache'), throttleTime: 300 }),
  maxAge: milliseconds({ days: 14 }),
  dehydrateOptions: {
    shouldDehydrateQuery: (query) => Boolean(query.meta?.offline) && query.state.data !== undefined,
    shouldDehydrateMutation: () => false,
    serializeData: firstPages,
  },
};

/** Refetches every query whose key starts with one of these names. */
export const refresh = (...names) =>
  queryClient.invalidateQueries({ predicate: ({ queryKey }) => names.includes(queryKey[0]) });

/** For changes that reach everywhere, such as a block. */
export function refreshEverything() {
  queryClient.removeQueries({ type: 'inactive' });
  return queryClient.invalidateQueries();
}

export async function forgetServerData() {
  queryClient.clear();
  await persistOptions.persister.removeClient();
}
