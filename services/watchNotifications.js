import { QueryObserver } from '@tanstack/react-query';

import { notificationChoicesQuery } from './notificationChoices';
import { queryClient, refresh } from './QueryService';
import { SocketService } from './SocketService';

// A new socket may have missed events, and a request that is answered takes its entry with it.
const EVENTS = ['open', 'notification.new', 'notification.update', 'request.update'];

/** Keeps the list, its count and the member's choices current while the gate is open. */
export function watchNotifications() {
  const stops = [
    new QueryObserver(queryClient, notificationChoicesQuery).subscribe(() => {}),
    ...EVENTS.map((event) => SocketService.on(event, () => refresh('notifications'))),
  ];
  return () => stops.forEach((stop) => stop());
}
