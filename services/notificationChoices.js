import { DEFAULT_NOTIFICATION_CHOICES } from '../rules/notifications';
import { api } from './ApiService';
import { queryClient } from './QueryService';

export const notificationChoicesQuery = {
  queryKey: ['notifications', 'choices'],
  queryFn: () => api.get('/me/notification-choices'),
  meta: { offline: true },
};

/** The member's choices as last fetched, for code that cannot wait. */
export const readNotificationChoices = () =>
  queryClient.getQueryData(notificationChoicesQuery.queryKey) ?? DEFAULT_NOTIFICATION_CHOICES;
