import { InfiniteQueryObserver } from '@tanstack/react-query';

import { api } from '../ApiService';
import { queryClient, refresh } from '../QueryService';
import { SocketService } from '../SocketService';

/** The member's coming plans in full, meeting points included. They are kept on the device: beaches have no signal. */
export const ownPlansQuery = {
  queryKey: ['plans', 'own'],
  queryFn: ({ pageParam }) => api.get('/me/plans', { cursor: pageParam, limit: 50 }),
  initialPageParam: null,
  getNextPageParam: (page) => page.next,
  meta: { offline: true },
};

export const refreshPlans = () => refresh('plans', 'conversations');

/** Keeps that copy current on every screen, so that it is there when needed and loses a plan that was left. */
export function watchOwnPlans() {
  const stops = [
    new InfiniteQueryObserver(queryClient, ownPlansQuery).subscribe(() => {}),
    ...['open', 'plans.update'].map((event) => SocketService.on(event, () => refresh('plans'))),
  ];
  return () => stops.forEach((stop) => stop());
}
