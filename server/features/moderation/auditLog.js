import { z } from 'zod';

import { instant } from '../../../rules/fields.js';
import { empty, sql } from '../../platform/database/index.js';
import { readCursor, toPage } from '../../platform/paging.js';
import { memberName, nameSchema } from './memberFile.js';

export const entrySchema = z.object({
  id: z.string(),
  action: z.string(),
  reason: z.string(),
  detail: z.object({ days: z.number().nullish(), plan: z.string().optional(), targetType: z.string().optional() }),
  moderator: nameSchema.nullable(),
  member: nameSchema.nullable(),
  createdAt: instant,
});

/** Newest first. It leaves out what others did about the viewer, and about those who have reported the viewer. */
export async function listAuditLog({ db }, viewer, { memberId, cursor, limit }) {
  const after = readCursor(cursor);
  const rows = await db.rows(sql`
    select id, action, reason, detail, created_at,
      ${memberName('entry.moderator_id')} as moderator, ${memberName('entry.member_id')} as member
    from audit_log entry
    where (moderator_id = ${viewer.id} or (
        member_id is distinct from ${viewer.id}
        and not (action like 'quarantine%' and exists (
          select from reports join report_cases item on item.id = case_id
          where reporter_id = entry.member_id and author_id = ${viewer.id}))))
      ${memberId ? sql`and member_id = ${memberId}` : empty}
      ${after ? sql`and (created_at, id) < (${after[0]}, ${after[1]})` : empty}
    order by created_at desc, id desc limit ${limit + 1}`);
  return toPage(rows, limit);
}
