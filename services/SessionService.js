import AsyncStorage from '@react-native-async-storage/async-storage';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { Image } from 'expo-image';

import { loadAccountStores, wipeAccountStores } from '../stores/accountStores';
import { dismissOverlays } from '../stores/overlayStore';
import { storageKey } from '../stores/persistence';
import { useSessionStore } from '../stores/sessionStore';
import { useSignOutStore } from '../stores/signOutStore';
import { api, apiEvents } from './ApiService';
import { onBackOnline } from './ConnectionService';
import { forgetServerData, queryClient, refresh } from './QueryService';
import { tokenVault } from './tokenVault';

const OWNER_KEY = storageKey('owner');

export const storeAccount = (account) => queryClient.setQueryData(['me'], account);

/** Leaves the outboxes, in case the same member signs in again. */
async function dropToken() {
  useSessionStore.setState({ token: null });
  dismissOverlays();
  await tokenVault.erase();
  await Promise.all([forgetServerData(), Image.clearMemoryCache(), Image.clearDiskCache()]);
}

const changeOwedSignOuts = (change) =>
  useSignOutStore.setState(({ tokenHashes }) => ({ tokenHashes: change(tokenHashes) }));

/** One that fails is tried again when the connection returns, and at the next start. */
const reportSignOuts = () =>
  Promise.allSettled(
    useSignOutStore.getState().tokenHashes.map(async (tokenHash) => {
      await api.post('/auth/revoke', { tokenHash });
      await changeOwedSignOuts((owed) => owed.filter((other) => other !== tokenHash));
    }),
  );

export const SessionService = {
  async restore() {
    const [token, owner] = await Promise.all([
      tokenVault.read(),
      AsyncStorage.getItem(OWNER_KEY),
      loadAccountStores(),
      useSignOutStore.persist.rehydrate(),
    ]);
    // The iOS keychain outlives the app, and installing it again must not open the last member's account.
    if (!owner) await tokenVault.erase();
    useSessionStore.setState({ token: owner && token, restored: true });
    reportSignOuts();
  },

  async begin(token) {
    const account = await api.get('/me', {}, { token });
    // A token that was lost, as by a keystore, leaves all the rest of its account behind.
    if ((await AsyncStorage.getItem(OWNER_KEY)) !== account.id) await SessionService.forget();
    await AsyncStorage.setItem(OWNER_KEY, account.id);
    await tokenVault.save(token);
    storeAccount(account);
    useSessionStore.setState({ token });
  },

  /** Leaves nothing of the account on this device. */
  async forget() {
    await dropToken();
    await wipeAccountStores();
    await AsyncStorage.removeItem(OWNER_KEY);
  },

  /** Leaving must work without a connection, so the token goes at once and the server is told when it can be. */
  async signOut() {
    try {
      const tokenHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, useSessionStore.getState().token);
      await changeOwedSignOuts((owed) => [...owed, tokenHash]);
    } finally {
      await SessionService.forget();
    }
    await reportSignOuts();
  },

  async deleteAccount() {
    // The socket may hear first and end the session, and this answer must outlast that.
    await api.delete('/me', { token: useSessionStore.getState().token });
    await SessionService.forget();
  },
};

apiEvents.on('unauthorized', dropToken);
apiEvents.on('gateClosed', () => refresh('me'));
onBackOnline(reportSignOuts);
