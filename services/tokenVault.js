import * as SecureStore from 'expo-secure-store';

const KEY = 'community.token.v1';

export const tokenVault = {
  read: () => SecureStore.getItemAsync(KEY),
  save: (token) =>
    SecureStore.setItemAsync(KEY, token, { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
  erase: () => SecureStore.deleteItemAsync(KEY),
};
