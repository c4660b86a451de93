import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';

import { loadAccountStores, wipeAccountStores } from '../stores/accountStores';
import { dismissOverlays } from '../stores/overlayStore';
import { storageKey } from '../stores/persistence';
import { useSessionStore } from '../stores/sessionStore';
import { api, apiEvents } from './ApiService';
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

export const SessionService = {
  async restore() {
    const [token, owner] = await Promise.all([tokenVault.read(), AsyncStorage.getItem(OWNER_KEY), loadAccountStores()]);
    // The iOS keychain outlives the app, and installing it again must not open the last member's account.
    if (!owner) await tokenVault.erase();
    useSessionStore.setState({ token: owner && token, restored: true });
  },

  async begin(token) {
    const account = await api.get('/me', {}, { token });
    if ((await AsyncStorage.getItem(OWNER_KEY)) !== account.id) await wipeAccountStores();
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

  async signOut() {
    // Leaving must work without a connection; the token is then gone from the only place that had it.
    const telling = api.post('/auth/sign-out').catch(() => {});
    await SessionService.forget();
    await telling;
  },

  async deleteAccount() {
    // The socket may hear first and end the session, and this answer must outlast that.
    await api.delete('/me', { token: useSessionStore.getState().token });
    await SessionService.forget();
  },
};

apiEvents.on('unauthorized', dropToken);
apiEvents.on('gateClosed', () => refresh('me'));
