import { subDays } from 'date-fns/subDays';

import { choiceOf, threadOf } from '../../../rules/notifications.js';
import { sql } from '../../platform/database/index.js';
import { readAdded, seesActor, unseenByPlanner } from './entries.js';

const KEPT_DAYS = 90;
// However popular a post becomes, its entry costs no more than this to read.
const KEPT_IN_THREAD = 50;

const trimThread = ({ db }, recipientIds, thread) =>
  db.rows(sql`
    delete from notifications where id in (
      select surplus.id from unnest(${recipientIds}::uuid[]) recipient (id), lateral (
        select id from notifications where recipient_id = recipient.id and thread = ${thread}
        order by created_at desc, id desc offset ${KEPT_IN_THREAD}) surplus)`);

/**
 * Adds to each recipient's notification list and tells their sockets, in the caller's transaction.
 * It shows only while the recipient can see both the actor (if any) and the subject, so store the subject first.
 */
export async function notify(context, { recipientIds, actorId = null, kind, subjectType, subjectId, detail = {} }) {
  const thread = threadOf({ kind, subjectId, detail });
  const added = await context.db.column(sql`
    insert into notifications (
      recipient_id, actor_id, kind, subject_type, subject_id, detail, choice, thread, created_at)
    select viewer.id, ${actorId}, ${kind}, ${subjectType}, ${subjectId}, ${detail}, ${choiceOf(kind)}, ${thread},
      ${context.clock.now()}
    from members viewer
    where viewer.id = any (${unseenByPlanner(recipientIds)}) and viewer.id is distinct from ${actorId}
      and ${seesActor(sql`${actorId}::uuid`)}
    returning id`);
  if (added.length === 0) return;

  if (thread) await trimThread(context, recipientIds, thread);
  for (const { recipientId, ...entry } of await readAdded(context, subjectType, added)) {
    context.live.send([recipientId], 'notification.new', entry);
  }
}

/** Takes entries back, as when a reaction or a request is withdrawn. */
export async function retract({ db, live }, { kind, subjectId, actorId = null }) {
  const told = await db.column(sql`
    with removed as (
      delete from notifications
      where kind = ${kind} and subject_id = ${subjectId} and actor_id is not distinct from ${actorId}
      returning recipient_id, actor_id)
    select distinct viewer.id from removed join members viewer on viewer.id = removed.recipient_id
    where ${seesActor(sql`removed.actor_id`)}`);
  live.send(told, 'notification.update', {});
}

/** Lifting a block must not bring back what the two had sent each other. */
export const forgetBetween = ({ db }, { blockerId, blockedId }) =>
  db.rows(sql`
    delete from notifications
    where (actor_id, recipient_id) in ((${blockerId}, ${blockedId}), (${blockedId}, ${blockerId}))`);

export const forgetOldNotifications = ({ db, clock }) =>
  db.rows(sql`delete from notifications where created_at < ${subDays(clock.now(), KEPT_DAYS)}`);
