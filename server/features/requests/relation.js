import { z } from 'zod';

import { raw, sql } from '../../platform/database/index.js';
import { areFriends, notReported } from '../members/visibility.js';

export const relationSchema = z.object({
  friend: z.enum(['none', 'sent', 'received', 'friends']),
  friendRequestId: z.string().nullable(),
  chat: z.enum(['none', 'sent', 'received', 'open']),
  chatRequestId: z.string().nullable(),
  conversationId: z.string().nullable(),
});

// Conditions over `request` and `viewer`.

/** To its sender, a declined request waits like any other. */
export const isInOutbox = sql`(request.from_id = viewer.id and request.state in ('pending', 'declined'))`;

export const isInInbox = sql`(
  request.to_id = viewer.id and request.state = 'pending' and not request.withheld and ${notReported('request.id')})`;

export const isWaiting = sql`(${isInOutbox} or ${isInInbox})`;

const waitingRequest = (member, kind) => sql`(
  select request.id, request.conversation_id, case when request.from_id = viewer.id then 'sent' else 'received' end as way
  from requests request
  where request.kind = '${raw(kind)}' and request.state in ('pending', 'declined') and ${isWaiting} and (
    (request.from_id = viewer.id and request.to_id = ${member}.id)
    or (request.from_id = ${member}.id and request.to_id = viewer.id))
  limit 1)`;

/** The id of the open chat between `viewer` and a member, or null. */
export const openChatWith = (alias) => sql`(
  select chat.id from participants chat_seat join conversations chat on chat.id = chat_seat.conversation_id
  where chat_seat.member_id = viewer.id and chat_seat.peer_id = ${raw(alias)}.id and chat.open)`;

/** Where `viewer` stands with a member, as a JSON column. */
export function relationTo(alias) {
  const member = raw(alias);
  return sql`(
    select json_build_object(
      'friend', case when ${areFriends('viewer', alias)} then 'friends' else coalesce(friend_request.way, 'none') end,
      'friendRequestId', friend_request.id,
      'chat', case when open_chat.id is not null then 'open' else coalesce(chat_request.way, 'none') end,
      'chatRequestId', chat_request.id,
      'conversationId', coalesce(open_chat.id, chat_request.conversation_id))
    from (select ${openChatWith(alias)} as id) open_chat
    left join lateral ${waitingRequest(member, 'friend')} friend_request on true
    left join lateral ${waitingRequest(member, 'chat')} chat_request on true)`;
}
