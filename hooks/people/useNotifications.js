import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { api } from '../../services/ApiService';
import { queryClient } from '../../services/QueryService';
import { NOTIFICATION_LIST } from '../../stores/chat/chatStores';
import { useOnScreen } from '../chat/useOnScreen';
import { usePagedQuery } from '../usePagedQuery';

const UNREAD_KEY = ['notifications', 'unread'];

export const useUnreadNotifications = () =>
  useQuery({ queryKey: UNREAD_KEY, queryFn: () => api.get('/notifications/unread') }).data?.count ?? 0;

/** Looking at the list reads it. What was unread keeps its mark for the visit, so that the member can tell what is new. */
export function useNotifications() {
  useOnScreen(NOTIFICATION_LIST);
  const list = usePagedQuery(['notifications', 'list'], '/notifications', {}, { meta: { offline: true } });
  const [markedIds, setMarkedIds] = useState([]);
  const { mutate: markRead } = useMutation({
    mutationFn: (upTo) => api.post('/notifications/read', { upTo }),
    onSuccess: (unread) => queryClient.setQueryData(UNREAD_KEY, unread),
    // The entries simply stay unread until the next visit.
    meta: { silent: true },
  });

  const unread = list.items.filter((entry) => entry.unread);
  const unmarked = unread.filter(({ id }) => !markedIds.includes(id));
  if (list.isFetchedAfterMount && unmarked.length > 0) setMarkedIds([...markedIds, ...unmarked.map(({ id }) => id)]);

  const upTo = useIsFocused() && unread[0]?.createdAt;
  useEffect(() => {
    if (upTo) markRead(upTo);
  }, [upTo, markRead]);

  return { list, isNew: (entry) => entry.unread || markedIds.includes(entry.id) };
}
