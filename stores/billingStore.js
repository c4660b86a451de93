import { createAccountStore } from './accountStores';

/** What the simulated store remembers: its last sale, and whether to refuse the next. */
export const useBillingStore = createAccountStore('billing', { sale: null, refusing: false });
