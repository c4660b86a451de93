import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { t } from 'i18next';

import { formatDate } from './time';

export const REACTION_EMOJI = { like: '👍', love: '❤️', laugh: '😂', wow: '😮', sad: '😢', sun: '☀️' };

export const nameOf = (member) => member?.displayName ?? t('deletedMember');

export function nameConversation({ kind, title, member }) {
  if (kind === 'direct') return nameOf(member);
  return kind === 'group' ? t('chat:community') : title;
}

function kindOf({ deleted, viewOnce, media, gif, planId, text }) {
  if (deleted) return 'deleted';
  if (viewOnce) return 'view_once';
  return media?.kind ?? (gif && 'gif') ?? (planId && 'plan') ?? (text ? 'text' : 'unavailable');
}

/** A message in the form that a reply carries it. */
export function quoteOf(message) {
  const { id, senderId, sender, text } = message;
  return { id, senderId, senderName: sender?.displayName, kind: kindOf(message), text };
}

export const summariseQuote = ({ kind, text }) => text || t(`chat:kinds.${kind}`);

export const summariseMessage = (message) => summariseQuote(quoteOf(message));

export function describeTyping(typists, kind) {
  if (typists.length === 0) return null;
  if (kind === 'direct') return t('chat:typing.direct');
  return typists.length > 1 ? t('chat:typing.many') : t('chat:typing.one', { name: typists[0].displayName });
}

export function formatDay(instant) {
  const days = differenceInCalendarDays(new Date(), instant);
  if (days === 0) return t('chat:thread.today');
  return days === 1 ? t('chat:thread.yesterday') : formatDate(instant);
}
