import { useQuery } from '@tanstack/react-query';

import { api } from '../../services/ApiService';
import { notificationChoicesQuery } from '../../services/notificationChoices';
import { queryClient, refresh } from '../../services/QueryService';
import { useSavedChoices } from './useSavedChoices';

async function saveChoices(changes) {
  queryClient.setQueryData(notificationChoicesQuery.queryKey, await api.patch('/me/notification-choices', changes));
  refresh('notifications');
}

export function useNotificationChoices() {
  const query = useQuery(notificationChoicesQuery);
  return { query, ...useSavedChoices('notificationChoices', query.data, saveChoices) };
}
