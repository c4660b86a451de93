import { keepLoaded, pagedQuery } from '../pagedQuery';
import { refresh } from '../QueryService';
import { SocketService } from '../SocketService';

/** The member's coming plans in full, meeting points included. They are kept on the device: beaches have no signal. */
export const ownPlansQuery = pagedQuery(['plans', 'own'], '/me/plans', { limit: 50 }, { meta: { offline: true } });

export const refreshPlans = () => refresh('plans', 'conversations');

/** Keeps that copy current on every screen, so that it is there when needed and loses a plan that was left. */
export function watchOwnPlans() {
  const stops = [
    keepLoaded(ownPlansQuery),
    ...['open', 'plans.update'].map((event) => SocketService.on(event, () => refresh('plans'))),
  ];
  return () => stops.forEach((stop) => stop());
}
