import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { api } from '../../services/ApiService';
import { ownPlansQuery } from '../../services/plans/ownPlans';
import { usePagedQuery } from '../usePagedQuery';

/** A plan. Whenever the server cannot be reached, one's own comes from the copy on the device. */
export function usePlan(planId) {
  const enabled = Boolean(planId);
  const query = useQuery({ queryKey: ['plans', 'one', planId], queryFn: () => api.get(`/plans/${planId}`), enabled });
  const own = useInfiniteQuery({ ...ownPlansQuery, enabled: false });
  if (query.error?.status === 404) return { query, plan: undefined };
  const kept = own.data?.pages.flatMap((page) => page.items).find(({ id }) => id === planId);
  return { query, plan: kept && own.dataUpdatedAt > query.dataUpdatedAt ? kept : (query.data ?? kept) };
}

/** One of a plan's lists of members: `attendees`, `companions` or `invitees`. */
export const usePlanMembers = (planId, list, filter, options) =>
  usePagedQuery(['plans', list, planId, filter], `/plans/${planId}/${list}`, filter, options);
