import { sql } from '../../platform/database/index.js';
import { found, notFound } from '../../platform/errors.js';
import { openDirect } from '../chat/direct.js';
import { resyncMembers } from '../chat/resync.js';
import { canSee, hidesFrom, joinViewer } from '../members/visibility.js';
import { notify, retract } from '../notifications/notify.js';
import { hiddenFromThem, lockPair } from './pair.js';
import { joinCounterpart, tell } from './read.js';
import { isInInbox } from './relation.js';

const retractNotice = (context, { id, kind, fromId }) =>
  retract(context, { kind: `${kind}_request`, subjectId: id, actorId: fromId });

/** Accepts a request, along with the one that crossed it, if any. The caller holds the lock on the pair. */
export async function agree(context, request, crossingId) {
  const { db, clock } = context;
  const { id, kind, fromId, toId, conversationId } = request;
  const requestIds = crossingId ? [id, crossingId] : [id];
  const now = clock.now();
  await db.rows(
    sql`update requests set state = 'accepted', settled_at = ${now} where id = any (${requestIds}::uuid[])`,
  );
  await retractNotice(context, request);

  if (kind === 'chat') await openDirect(context, request, requestIds);
  else {
    await db.rows(sql`
      insert into friendships (member_id, friend_id, created_at)
      values (${fromId}, ${toId}, ${now}), (${toId}, ${fromId}, ${now}) on conflict do nothing`);
  }

  const subject =
    kind === 'chat'
      ? { subjectType: 'conversation', subjectId: conversationId }
      : { subjectType: 'user', subjectId: toId };
  await notify(context, { recipientIds: [fromId], actorId: toId, kind: `${kind}_accepted`, ...subject });
  await tell(context, fromId, 'request.update', id);
  return tell(context, toId, 'request.update', id);
}

/** Closes the waiting requests that match an SQL condition, telling only those who still had them in a box. */
export async function withdrawBetween(context, condition) {
  const requests = await context.db.rows(sql`
    with waiting as (select id, state from requests where state in ('pending', 'declined') and ${condition})
    update requests set state = 'withdrawn', settled_at = ${context.clock.now()}
    from waiting where requests.id = waiting.id
    returning requests.id, kind, from_id, to_id, waiting.state = 'pending' as in_inbox`);

  for (const request of requests) {
    const memberIds = request.inInbox ? [request.fromId, request.toId] : [request.fromId];
    await retractNotice(context, request);
    for (const memberId of memberIds) await tell(context, memberId, 'request.update', request.id);
    // Its first message goes with it.
    if (request.kind === 'chat') await resyncMembers(context, memberIds);
  }
}

/** Runs `work` on the request as it stands under the pair's lock, if `side` of it is the viewer. */
function withRequest(context, viewer, requestId, side, work) {
  return context.transaction(async (context) => {
    const { db } = context;
    const pair = await db.row(sql`select from_id, to_id from requests where id = ${requestId}`);
    if (pair?.[side] !== viewer.id) throw notFound();
    await lockPair(context, pair.fromId, pair.toId);
    const request = await db.row(sql`
      select request.*, ${isInInbox} as in_inbox, ${hidesFrom('viewer', 'counterpart')} as hidden, counterpart.account_type
      from requests request ${joinViewer(viewer.id)} ${joinCounterpart} where request.id = ${requestId} and ${canSee('counterpart')}`);
    return work(context, found(request));
  });
}

export const acceptRequest = (context, viewer, requestId) =>
  withRequest(context, viewer, requestId, 'toId', (context, request) => {
    if (request.state === 'accepted') return tell(context, viewer.id, 'request.update', requestId);
    if (!request.inInbox) throw notFound();
    if (request.hidden) throw hiddenFromThem(request.accountType);
    return agree(context, request);
  });

/** Changes nothing that the sender can read, and sends them nothing. */
export const declineRequest = (context, viewer, requestId) =>
  withRequest(context, viewer, requestId, 'toId', async (context, request) => {
    if (request.state !== 'declined') {
      if (!request.inInbox) throw notFound();
      await context.db.rows(sql`
        update requests set state = 'declined', settled_at = ${context.clock.now()} where id = ${requestId}`);
      await retractNotice(context, request);
      if (request.kind === 'chat') await resyncMembers(context, [viewer.id]);
    }
    return tell(context, viewer.id, 'request.update', requestId);
  });

export const withdrawRequest = (context, viewer, requestId) =>
  withRequest(context, viewer, requestId, 'fromId', async (context, request) => {
    if (request.state === 'accepted') throw notFound();
    await withdrawBetween(context, sql`id = ${requestId}`);
  });
