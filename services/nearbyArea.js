import { AppState } from 'react-native';

import { geohashOf } from '../rules/geohash';
import { api, ApiError } from './ApiService';
import { readPosition } from './places/devicePosition';
import { queryClient, refresh } from './QueryService';
import { storeAccount } from './SessionService';

const readAccount = () => queryClient.getQueryData(['me']);

async function shareAreaIfMoved() {
  // The copy on the device may be from before Nearby was switched on or off elsewhere.
  await queryClient.refetchQueries({ queryKey: ['me'], type: 'active' }, { cancelRefetch: false });
  const { id, profile } = readAccount() ?? {};
  const position = profile?.showInNearby && (await readPosition());
  const approxGeohash = position && geohashOf(position);
  // A fix can take seconds, in which someone else may have signed in.
  const stillSignedIn = readAccount()?.id === id;
  if (!approxGeohash || approxGeohash === profile.approxGeohash || !stillSignedIn) return;
  try {
    storeAccount(await api.patch('/me/profile', { approxGeohash }));
    refresh('people');
  } catch (error) {
    // Nobody is waiting for this, and the next return to the app tries again.
    if (!(error instanceof ApiError)) throw error;
  }
}

/** For a member who has switched Nearby on, follows the device each time the app comes to the front. */
export function keepAreaFresh() {
  shareAreaIfMoved();
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && shareAreaIfMoved());
  return () => subscription.remove();
}
