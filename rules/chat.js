import { z } from 'zod';

import { clientId, id } from './fields.js';
import { text } from './text.js';

export const COMMUNITY_ID = 'community';
export const MESSAGE_MAX_CHARACTERS = 2000;
export const MESSAGE_REACTIONS = ['like', 'love', 'laugh', 'wow', 'sad', 'sun'];
export const VIEW_ONCE_HOURS = 24;
/** Counting stops here. */
export const MOST_UNREAD = 999;

/** Why the server closed the socket. */
export const SOCKET_CLOSE = { signedOut: 4401, gateClosed: 4403, catchUp: 4409, flooding: 4429 };

/** Rejections that say nothing against the message: send it again later, with the same `clientId`. */
export const PASSING_REJECTIONS = ['rate_limited', 'unavailable', 'internal'];

export const conversationId = z.union([z.literal(COMMUNITY_ID), id], 'This is not a known conversation.');

const gifId = z.string().regex(/^[\w-]{1,100}$/, 'This is not a known GIF.');
const attachmentsOf = (frame) => [frame.mediaId, frame.gifId, frame.planId].filter(Boolean);

export const sendFrame = z
  .strictObject({
    conversationId,
    clientId,
    text: text({ max: MESSAGE_MAX_CHARACTERS }).default(''),
    mediaId: id.nullish(),
    gifId: gifId.nullish(),
    planId: id.nullish(),
    replyToId: id.nullish(),
    viewOnce: z.boolean().default(false),
    nudity: z.boolean().default(false),
  })
  .refine((frame) => frame.text || attachmentsOf(frame).length > 0, { path: ['text'], error: 'This cannot be empty.' })
  .refine((frame) => attachmentsOf(frame).length <= 1, { path: ['mediaId'], error: 'Attach one thing at a time.' })
  .refine((frame) => !frame.viewOnce || (frame.mediaId && frame.conversationId === COMMUNITY_ID), {
    path: ['viewOnce'],
    error: 'View once is for photos and clips in the Community group.',
  });

export const typingFrame = z.strictObject({ conversationId });
export const readFrame = z.strictObject({ conversationId, messageId: id });

export const reactionBody = z.strictObject({ kind: z.enum(MESSAGE_REACTIONS, 'Choose one of the reactions.') });
export const muteBody = z.strictObject({ muted: z.boolean() });

const limit = z.coerce.number().int().min(1).max(100).default(50);

export const messagesQuery = z
  .object({ after: id.optional(), before: id.optional(), cursor: id.optional(), limit })
  .refine((query) => !(query.after && query.before), { path: ['before'], error: 'Give `after` or `before`.' });

export const changesQuery = z.object({ since: z.coerce.number().int().min(0), limit });
