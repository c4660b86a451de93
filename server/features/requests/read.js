import { milliseconds } from 'date-fns/milliseconds';
import { z } from 'zod';

import { REPEAT_AFTER_DAYS, REQUEST_KINDS } from '../../../rules/requests.js';
import { empty, sql } from '../../platform/database/index.js';
import { readCursor, toPage } from '../../platform/paging.js';
import { memberCard } from '../members/card.js';
import { canSee, joinViewer } from '../members/visibility.js';
import { monthJoined, personSchema } from '../people/listing.js';
import { mutualFriendCount } from '../people/mutualFriends.js';
import { isInInbox, isInOutbox } from './relation.js';

export const REPEAT_AFTER_MS = milliseconds({ days: REPEAT_AFTER_DAYS });

export const requestSchema = z.object({
  id: z.string(),
  kind: z.enum(REQUEST_KINDS),
  box: z.enum(['in', 'out']),
  state: z.enum(['pending', 'accepted', 'declined', 'withdrawn']),
  fromId: z.string(),
  toId: z.string(),
  member: personSchema.omit({ experience: true, activity: true }).extend({ mutualFriends: z.number() }),
  firstMessage: z.string().nullable(),
  conversationId: z.string().nullable(),
  createdAt: z.iso.datetime(),
  repeatAt: z.iso.datetime(),
});

/** Brings in `counterpart`, the side of `request` that is not `viewer`. */
export const joinCounterpart = sql`
  join members counterpart on counterpart.id = case when request.from_id = viewer.id then request.to_id else request.from_id end`;

// Every answer and event is read through here, which is what keeps a decline from its sender.
const selectRequests = (viewerId, now) => sql`
  select request.id, request.kind, request.from_id, request.to_id, request.first_message, request.conversation_id,
    request.created_at, case when request.from_id = viewer.id then 'out' else 'in' end as box,
    case when ${isInOutbox} then 'pending' else request.state end as state,
    ${memberCard('counterpart', now)} as member, counterpart.bio,
    ${monthJoined('counterpart')} as member_since, ${mutualFriendCount('counterpart')} as mutual_friends
  from requests request ${joinViewer(viewerId)} ${joinCounterpart}
  where ${canSee('counterpart')}`;

const toRequest = ({ member, bio, memberSince, mutualFriends, ...request }) => ({
  ...request,
  member: { ...member, bio, memberSince, mutualFriends },
  repeatAt: new Date(request.createdAt.getTime() + REPEAT_AFTER_MS),
});

export async function listRequests({ db, clock }, viewer, { box, cursor, limit }) {
  const after = readCursor(cursor);
  const rows = await db.rows(sql`
    ${selectRequests(viewer.id, clock.now())} and ${box === 'in' ? isInInbox : isInOutbox}
      ${after ? sql`and (request.created_at, request.id) < (${after[0]}, ${after[1]})` : empty}
    order by request.created_at desc, request.id desc limit ${limit + 1}`);
  return toPage(rows.map(toRequest), limit);
}

/** Sends one side the request as they see it, and returns that. */
export async function tell({ db, clock, live }, memberId, event, requestId) {
  const row = await db.row(sql`${selectRequests(memberId, clock.now())} and request.id = ${requestId}`);
  const request = row && toRequest(row);
  if (request) live.send([memberId], event, request);
  return request;
}
