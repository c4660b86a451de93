import { sql } from '../../platform/database/index.js';

/**
 * Adds an entry to each recipient's notification list, in the caller's transaction.
 * It shows only while the recipient can see both the actor (if any) and the subject.
 */
export async function notify(
  { db, clock },
  { recipientIds, actorId = null, kind, subjectType, subjectId, detail = {} },
) {
  await db.rows(sql`
    insert into notifications (recipient_id, actor_id, kind, subject_type, subject_id, detail, created_at)
    select recipient_id, ${actorId}, ${kind}, ${subjectType}, ${subjectId}, ${detail}, ${clock.now()}
    from unnest(${recipientIds}::uuid[]) recipient_id where recipient_id is distinct from ${actorId}`);
}

/** Takes entries back, as when a reaction or a request is withdrawn. */
export async function retract({ db }, { kind, subjectId, actorId = null }) {
  await db.rows(sql`
    delete from notifications
    where kind = ${kind} and subject_id = ${subjectId} and actor_id is not distinct from ${actorId}`);
}
