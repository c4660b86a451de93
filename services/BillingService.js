import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';

import { useBillingStore } from '../stores/billingStore';
import { api, ApiError } from './ApiService';
import { storeAccount } from './SessionService';

const PLANS = [
  { id: 'weekly', price: 3.99, currency: 'EUR' },
  { id: 'yearly', price: 59.99, currency: 'EUR' },
  { id: 'lifetime', price: 149.99, currency: 'EUR' },
];

/** The server owns the membership, so every outcome is read from its answer. */
function adopt(account) {
  storeAccount(account);
  return account.membership;
}

/** A simulated store: no money moves. A real one replaces these four methods. */
export const BillingService = {
  getPlans: async () => PLANS,

  async purchase(plan) {
    if (useBillingStore.getState().refusing)
      throw new ApiError(402, { code: 'refused', message: t('membership:refused') });
    const sale = { plan, receipt: `sim_${randomUUID()}` };
    const account = await api.post('/me/membership', sale);
    useBillingStore.setState({ sale });
    return adopt(account);
  },

  async restore() {
    const { sale } = useBillingStore.getState();
    const canRedeem = sale && (await api.get('/server')).billing === 'simulated';
    return canRedeem ? adopt(await api.post('/me/membership', sale)) : BillingService.getEntitlement();
  },

  getEntitlement: async () => adopt(await api.get('/me')),
};

/** What a real store would do by itself as time passes. */
export const BillingSimulator = {
  renew: (plan) => BillingService.purchase(plan),
  lapse: async (state) => adopt(await api.post('/me/membership/simulated-lapse', { state })),
  setRefusing: (refusing) => useBillingStore.setState({ refusing }),
};
