import { create } from 'zustand';

/** Whether our own server can be reached. */
export const useConnectionStore = create(() => ({ online: true }));
