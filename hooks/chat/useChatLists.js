import { useFocusEffect } from '@react-navigation/native';
import { useMemo } from 'react';

import { conversationsQuery, friendsQuery, requestsQuery } from '../../services/chat/chatLists';
import { followGroupClosely } from '../../services/chat/watchChatLists';
import { usePages } from '../usePagedQuery';

export function useConversations() {
  const query = usePages(conversationsQuery);
  // A conversation that moves between two fetches can be on both pages.
  const items = useMemo(() => [...new Map(query.items.map((item) => [item.id, item])).values()], [query.items]);
  return { ...query, items };
}

export const useCloseFollowing = () => useFocusEffect(followGroupClosely);

export const useRequests = (box) => usePages(requestsQuery(box));

export const useFriends = () => usePages(friendsQuery);
