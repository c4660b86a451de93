import '../locales';

import { queryClient } from '../services/QueryService';

// Without these, timers for collecting the cache would keep Jest running.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

beforeEach(() => queryClient.clear());
