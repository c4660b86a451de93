import { pagedQuery } from '../pagedQuery';

const KEPT_OFFLINE = { meta: { offline: true } };

export const conversationsQuery = pagedQuery(['conversations', 'list'], '/conversations', {}, KEPT_OFFLINE);

export const requestsQuery = (box) => pagedQuery(['requests', box], '/requests', { box }, KEPT_OFFLINE);

export const friendsQuery = pagedQuery(['friends'], '/friends', {}, KEPT_OFFLINE);
