import * as SecureStore from 'expo-secure-store';

const KEY = 'community.token.v1';

export const tokenVault = {
  // A keystore that has lost its key throws, and signing in again mends that.
  read: () => SecureStore.getItemAsync(KEY).catch(() => null),
  save: (token) =>
    SecureStore.setItemAsync(KEY, token, { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
  erase: () => SecureStore.deleteItemAsync(KEY),
};
