import { useEffect, useMemo } from 'react';

import { distanceKm } from '../../rules/distance';
import { ownPlansQuery } from '../../services/plans/ownPlans';
import { usePagedQuery } from '../usePagedQuery';

// The server never learns the position, so the soonest plans are fetched ahead and sorted here.
const SORTED_AT_ONCE = 500;

/** With `nearTo`, a position, the nearest come first. */
export function useUpcomingPlans(filters, nearTo) {
  const asked = { ...filters, limit: nearTo ? 100 : 20 };
  const query = usePagedQuery(['plans', 'upcoming', asked], '/plans', asked);
  const { items, hasNextPage, isFetching, isError, fetchNextPage } = query;

  const wantsMore = Boolean(nearTo) && hasNextPage && !isFetching && !isError && items.length < SORTED_AT_ONCE;
  useEffect(() => {
    if (wantsMore) fetchNextPage();
  }, [wantsMore, fetchNextPage]);

  const sorted = useMemo(
    () => (nearTo ? [...items].sort((a, b) => distanceKm(nearTo, a.place) - distanceKm(nearTo, b.place)) : items),
    [items, nearTo],
  );
  return { ...query, items: sorted };
}

/** `list` is `mine` or `past`. */
export const useOwnPlans = (list) =>
  usePagedQuery(['plans', 'past'], '/me/plans', { when: 'past' }, list === 'mine' ? ownPlansQuery : undefined);

export const useCommitments = () => usePagedQuery(['plans', 'commitments'], '/me/commitments');
