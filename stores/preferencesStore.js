import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { persisted } from './persistence';

/** Choices that belong to the device rather than to an account. */
export const usePreferencesStore = create(persist(() => ({ appearance: 'system' }), persisted('preferences')));
