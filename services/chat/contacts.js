import { refresh } from '../QueryService';

/** Refetches whatever shows a request, a friendship or a conversation's state. */
export const refreshContacts = () => refresh('requests', 'friends', 'conversations', 'member', 'notifications');
