import { api } from '../../services/ApiService';
import { refresh } from '../../services/QueryService';
import { storeAccount } from '../../services/SessionService';
import { useAccount } from '../useAccount';
import { useSavedChoices } from './useSavedChoices';

async function savePrivacy(changes) {
  storeAccount(await api.patch('/me/profile', changes));
  refresh('people');
}

export const usePrivacy = () => useSavedChoices('privacy', useAccount().profile, savePrivacy);
