import { useMemo } from 'react';

import { usePagedQuery } from '../usePagedQuery';

const KEPT_OFFLINE = { meta: { offline: true } };

export const CONVERSATIONS_KEY = ['conversations', 'list'];

export function useConversations() {
  const query = usePagedQuery(CONVERSATIONS_KEY, '/conversations', {}, KEPT_OFFLINE);
  // A conversation that moves between two fetches can be on both pages.
  const items = useMemo(() => [...new Map(query.items.map((item) => [item.id, item])).values()], [query.items]);
  return { ...query, items };
}

export const useRequests = (box) => usePagedQuery(['requests', box], '/requests', { box }, KEPT_OFFLINE);

export const useFriends = () => usePagedQuery(['friends'], '/friends', {}, KEPT_OFFLINE);
