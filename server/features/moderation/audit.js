import { sql } from '../../platform/database/index.js';

/** Records a moderator's action, in the transaction that carries it out. `detail` must hold nothing personal. */
export async function audit(
  { db, clock },
  moderatorId,
  action,
  { memberId = null, subjectId = null, reason = '', detail = {} } = {},
) {
  await db.rows(sql`
    insert into audit_log (moderator_id, action, member_id, subject_id, reason, detail, created_at)
    values (${moderatorId}, ${action}, ${memberId}, ${subjectId}, ${reason ?? ''}, ${detail}, ${clock.now()})`);
}
