import { createAccountStore } from '../accountStores';

/** Kept apart from the query cache, which is written whole on every change and would grow slow with it. */
export const usePlaceIndexStore = createAccountStore('placeIndex', { version: null, columns: null });
