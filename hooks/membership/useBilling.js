import { useMutation, useQuery } from '@tanstack/react-query';
import { t } from 'i18next';

import { BillingService, BillingSimulator } from '../../services/BillingService';
import { useBillingStore } from '../../stores/billingStore';
import { showToast } from '../../stores/overlayStore';

const WEEKS_A_YEAR = 52;

function present(plans) {
  const weekly = plans.find(({ id }) => id === 'weekly');
  return plans.map(({ id, price, currency }) => ({
    id,
    price: price.toLocaleString(undefined, { style: 'currency', currency }),
    saving: id === 'yearly' ? Math.floor(100 * (1 - price / (weekly.price * WEEKS_A_YEAR))) : 0,
  }));
}

export function useBilling() {
  const plans = useQuery({ queryKey: ['prices'], queryFn: BillingService.getPlans, select: present });
  const purchase = useMutation({ mutationFn: (plan) => BillingService.purchase(plan) });
  const restore = useMutation({
    mutationFn: () => BillingService.restore(),
    onSuccess: ({ state }) =>
      showToast(t(['active', 'grace'].includes(state) ? 'membership:restored' : 'membership:nothingToRestore')),
  });
  return { plans, purchase, restore };
}

export function useBillingSimulator() {
  return {
    refusing: useBillingStore((state) => state.refusing),
    setRefusing: BillingSimulator.setRefusing,
    renew: useMutation({ mutationFn: (plan) => BillingSimulator.renew(plan) }).mutate,
    lapse: useMutation({ mutationFn: (state) => BillingSimulator.lapse(state) }).mutate,
  };
}
