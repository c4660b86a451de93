import { z } from 'zod';

import { id, pageQuery } from './fields.js';
import { text } from './text.js';

export const REQUEST_KINDS = ['friend', 'chat'];
export const FIRST_MESSAGE_MAX_CHARACTERS = 500;
export const REPEAT_AFTER_DAYS = 7;
/** An account this young has the lower daily cap. */
export const NEW_ACCOUNT_DAYS = 7;

export const firstMessage = text({ min: 1, max: FIRST_MESSAGE_MAX_CHARACTERS });

export const requestBody = z
  .strictObject({ kind: z.enum(REQUEST_KINDS, 'Use friend or chat.'), toId: id, firstMessage: firstMessage.optional() })
  .refine((body) => body.kind !== 'friend' || body.firstMessage === undefined, {
    path: ['firstMessage'],
    error: 'A friend request carries no message.',
  });

export const requestsQuery = pageQuery.extend({ box: z.enum(['in', 'out']).default('in') });
