import { create } from 'zustand';

export const useSessionStore = create(() => ({ restored: false, token: null }));
