import { z } from 'zod';

import { instant } from '../../../rules/fields.js';
import { empty, sql } from '../../platform/database/index.js';
import { readCursor, toPage } from '../../platform/paging.js';
import { joinViewer } from '../members/visibility.js';
import { memberName, nameSchema } from './memberFile.js';
import { notAboutViewer } from './targets.js';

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
    select entry.id, action, reason, detail, entry.created_at,
      ${memberName('entry.moderator_id')} as moderator, ${memberName('entry.member_id')} as member
    from audit_log entry ${joinViewer(viewer.id)}
    where (moderator_id = ${viewer.id} or (
        member_id is distinct from ${viewer.id}
        and not (action like 'quarantine%' and exists (
          select from reports join report_cases item on item.id = case_id
          where reporter_id = entry.member_id and not ${notAboutViewer}))))
      ${memberId ? sql`and member_id = ${memberId}` : empty}
      ${after ? sql`and (entry.created_at, entry.id) < (${after[0]}, ${after[1]})` : empty}
    order by entry.created_at desc, entry.id desc limit ${limit + 1}`);
  return toPage(rows, limit);
}
