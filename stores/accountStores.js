import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { persisted } from './persistence';

const registered = [];
let loaded = false;

/**
 * A store on the device that belongs to one account: it outlives a restart and an expired token,
 * and is wiped at sign-out or when someone else signs in. `countUnsent` feeds the warning before that.
 */
export function createAccountStore(name, initialState, { countUnsent = () => 0, onWipe, ...options } = {}) {
  if (loaded) console.error(`The store ${name} was made too late to be loaded. Name it in services/accountData.js.`);
  const store = create(persist(() => initialState, { ...persisted(name), ...options, skipHydration: true }));
  registered.push({ store, countUnsent, onWipe });
  return store;
}

export function loadAccountStores() {
  loaded = true;
  return Promise.all(registered.map(({ store }) => store.persist.rehydrate()));
}

export const countUnsentItems = () =>
  registered.reduce((total, { store, countUnsent }) => total + countUnsent(store.getState()), 0);

export async function wipeAccountStores() {
  for (const { store, onWipe } of registered) {
    await onWipe?.(store.getState());
    await store.setState(store.getInitialState(), true);
  }
}
