import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { persisted } from './persistence';

/** Hashes of signed-out tokens that the server has yet to hear of. A hash can end a session but not open it. */
export const useSignOutStore = create(
  persist(() => ({ tokenHashes: [] }), { ...persisted('signOuts'), skipHydration: true }),
);
