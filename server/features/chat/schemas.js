import { z } from 'zod';

import { MESSAGE_REACTIONS } from '../../../rules/chat.js';
import { pageOf } from '../../../rules/fields.js';
import { gifSchema } from '../gifs/card.js';
import { mediaSchema } from '../media/attachments.js';
import { memberSchema } from '../members/card.js';
import { sharedPlanSchema } from '../plans/card.js';

const reaction = z.enum(MESSAGE_REACTIONS);

export const messageSchema = z.object({
  id: z.string(),
  conversationId: z.string(),
  clientId: z.string(),
  seq: z.number(),
  version: z.number(),
  senderId: z.string().nullable(),
  sender: memberSchema.nullable(),
  text: z.string(),
  media: mediaSchema.nullable(),
  nudity: z.boolean(),
  gif: gifSchema.nullable(),
  planId: z.string().nullable(),
  plan: sharedPlanSchema,
  viewOnce: z.object({ kind: z.enum(['photo', 'video']), state: z.enum(['ready', 'opened', 'expired']) }).nullable(),
  replyTo: z
    .object({
      id: z.string(),
      senderId: z.string().nullable(),
      senderName: z.string().nullable(),
      kind: z.enum(['text', 'photo', 'video', 'gif', 'plan', 'view_once', 'unavailable']),
      text: z.string(),
    })
    .nullable(),
  reactions: z.array(z.object({ kind: reaction, count: z.number() })),
  myReaction: z.string().nullable(),
  deleted: z.boolean(),
  createdAt: z.iso.datetime(),
});

const position = { version: z.number(), epoch: z.number() };

export const messagePageSchema = pageOf(messageSchema).extend(position);
export const changesSchema = z.object({ items: z.array(messageSchema), more: z.boolean(), ...position });
export const unreadSchema = z.object({ messages: z.number(), requests: z.number() });

export const conversationSchema = z.object({
  id: z.string(),
  kind: z.enum(['direct', 'group', 'plan']),
  title: z.string().nullable(),
  member: memberSchema.nullable(),
  state: z.enum(['open', 'requested', 'invited', 'ended']),
  requestId: z.string().nullable(),
  muted: z.boolean(),
  unread: z.number(),
  readSeq: z.number(),
  peerReadSeq: z.number(),
  lastMessage: messageSchema.nullable(),
  activeAt: z.iso.datetime(),
  ...position,
});
