import { z } from 'zod';

import { instant } from './fields.js';

/** Previews start off, since someone else may be looking at the phone; the group does, since it is busy. */
export const DEFAULT_NOTIFICATION_CHOICES = {
  messages: true,
  messagePreviews: false,
  group: false,
  requests: true,
  comments: true,
  reactions: true,
  plans: true,
};

export const notificationChoices = z.strictObject(
  Object.fromEntries(Object.keys(DEFAULT_NOTIFICATION_CHOICES).map((choice) => [choice, z.boolean()])),
);
export const notificationChoicesPatch = notificationChoices.partial();

export const markReadBody = z.strictObject({
  upTo: instant.refine((time) => time >= '1970', 'Give the time of an entry.').optional(),
});

/** An entry counts this many other members at most; from there on they are "many". */
export const MANY_OTHERS = 20;

const CHOICE_OF_KIND = {
  friend_request: 'requests',
  friend_accepted: 'requests',
  chat_request: 'requests',
  chat_accepted: 'requests',
  comment: 'comments',
  reply: 'comments',
  reaction: 'reactions',
  repost: 'reactions',
};

/** The choice that silences a kind. Nothing silences moderators, or the news that a plan is off. */
export function choiceOf(kind) {
  if (kind === 'plan_cancelled') return null;
  return kind.startsWith('plan_') ? 'plans' : (CHOICE_OF_KIND[kind] ?? null);
}

/** What the entries of a thread point at. All those of one thread point at the same type. */
export const THREADED_SUBJECTS = ['post', 'comment'];

/** Responses of one kind to one post share a thread, which the list shows as one entry. */
export function threadOf({ kind, subjectId, detail }) {
  return ['comments', 'reactions'].includes(choiceOf(kind)) ? `${kind} ${detail.postId ?? subjectId}` : null;
}
