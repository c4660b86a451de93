import { useQuery } from '@tanstack/react-query';

import { api } from '../../services/ApiService';

const NOTHING_NEW = { messages: 0, requests: 0 };

export const useUnreadCounts = () =>
  useQuery({
    queryKey: ['conversations', 'unread'],
    queryFn: () => api.get('/conversations/unread'),
    meta: { offline: true },
  }).data ?? NOTHING_NEW;

export function useChatsBadge() {
  const { messages, requests } = useUnreadCounts();
  return messages + requests;
}
