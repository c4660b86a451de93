const KEY = 'community.token.v1';

export const tokenVault = {
  read: async () => localStorage.getItem(KEY),
  save: async (token) => localStorage.setItem(KEY, token),
  erase: async () => localStorage.removeItem(KEY),
};
