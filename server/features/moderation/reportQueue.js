import { z } from 'zod';

import { empty, sql } from '../../platform/database/index.js';
import { alreadyDecided, conflict, found } from '../../platform/errors.js';
import { readCursor, toPage } from '../../platform/paging.js';
import { joinViewer } from '../members/visibility.js';
import { audit } from './audit.js';
import { snapshotSchema } from './evidence.js';
import { fileSchema, memberFile, memberName, nameSchema } from './memberFile.js';
import { takeDownProfile } from './photos.js';
import { impose, isSanction } from './sanctions.js';
import { lockTarget, notAboutViewer, setWithholding } from './targets.js';
import { tell } from './tell.js';

const REPORTS_SHOWN = 20;

const firstReport = (column) => sql`(select ${column} from reports where reports.id = item.id)`;

const columns = sql`
  item.target_type, item.target_id, item.state, item.urgent, item.withholds as withheld, item.decided_at,
  ${memberFile('item.author_id')} as member,
  ${firstReport(sql`reason`)}, ${firstReport(sql`note`)}, ${firstReport(sql`snapshot`)},
  (select count(*) from reports where case_id = item.id) as report_count,
  (select json_agg(shown) from (
    select report.id, reason, note, report.created_at as "createdAt", ${memberName('reporter_id')} as reporter,
      nullif(snapshot, ${firstReport(sql`snapshot`)}) as snapshot
    from reports report where case_id = item.id
    order by reason <> 'minor', report.created_at limit ${REPORTS_SHOWN}) shown) as reports`;

const fields = {
  targetType: z.string(),
  targetId: z.string(),
  state: z.enum(['open', 'actioned', 'dismissed']),
  urgent: z.boolean(),
  withheld: z.boolean(),
  decidedAt: z.iso.datetime().nullable(),
  member: fileSchema.nullable(),
  reason: z.string(),
  note: z.string(),
  snapshot: snapshotSchema,
  reportCount: z.number(),
  reports: z.array(
    z.object({
      id: z.string(),
      reason: z.string(),
      note: z.string(),
      createdAt: z.string(),
      reporter: nameSchema.nullable(),
      snapshot: snapshotSchema.nullable().describe("Only where it differs from the first report's"),
    }),
  ),
};

/** Any of a case's reports names it. */
async function lockCase(context, moderator, reportId) {
  const read = sql`
    select item.* from report_cases item ${joinViewer(moderator.id)}
    where item.id = (select case_id from reports where id = ${reportId}) and ${notAboutViewer}`;
  await lockTarget(context, found(await context.db.row(read)).targetId);
  return found(await context.db.row(read));
}

/** Wrong details of a place call for an edit, not for its removal. */
const asksOnlyForCorrection = async ({ db }, { id, targetType }) =>
  targetType === 'place' &&
  !(await db.row(sql`select id from reports where case_id = ${id} and reason <> 'wrong_details' limit 1`));

async function decide(context, moderator, reportId, decision) {
  const { db, clock } = context;
  const { action, reason } = decision;
  const reportCase = await lockCase(context, moderator, reportId);
  if (reportCase.state !== 'open') throw alreadyDecided();

  const { id, authorId, targetType } = reportCase;
  const upheld = action !== 'reject';
  // A member is hidden by a suspension, which they can appeal. The content of a profile is its photo and bio.
  const aboutMember = targetType === 'user';
  const removes =
    upheld && (decision.removeContent ?? !(aboutMember || (await asksOnlyForCorrection(context, reportCase))));
  await db.rows(sql`
    update report_cases set state = ${upheld ? 'actioned' : 'dismissed'}, decided_at = ${clock.now()} where id = ${id}`);
  await setWithholding(context, reportCase, removes && !aboutMember);
  await audit(context, moderator.id, upheld ? 'report_approved' : 'report_rejected', {
    memberId: authorId,
    subjectId: id,
    reason,
    detail: { targetType },
  });

  if (authorId && removes && aboutMember) await takeDownProfile(context, authorId, reason);
  if (authorId && (removes || isSanction(action))) {
    await impose(context, moderator, authorId, { ...decision, action: isSanction(action) ? action : 'remove' }, id);
  }
  const reporterIds = await db.column(
    sql`select reporter_id from reports where case_id = ${id} and reporter_id is not null`,
  );
  await tell(context, reporterIds, upheld ? 'upheld' : 'reviewed', id);
}

export const reportQueue = {
  table: 'report_cases',
  waiting: sql`item.state = 'open' and ${notAboutViewer}`,
  since: 'created_at',
  routine: 'not item.urgent',
  columns,
  fields,
  decide,
};

/** Newest first, for as long as their evidence is kept. */
export async function listDecidedReports({ db }, moderator, { memberId, cursor, limit }) {
  const after = readCursor(cursor);
  const rows = await db.rows(sql`
    select item.id, item.created_at, ${columns} from report_cases item ${joinViewer(moderator.id)}
    where item.state <> 'open' and not item.evidence_erased and ${notAboutViewer}
      ${memberId ? sql`and item.author_id = ${memberId}` : empty}
      ${after ? sql`and (item.decided_at, item.id) < (${after[0]}, ${after[1]})` : empty}
    order by item.decided_at desc, item.id desc limit ${limit + 1}`);
  return toPage(rows, limit, (row) => [row.decidedAt, row.id]);
}

/** Undoes every removal of an item; a quarantine stays until its own case is decided. Needs the target's lock. */
export async function undoRemovals(context, { targetType, targetId }) {
  const removals = await context.db.rows(sql`
    select id, target_type, target_id from report_cases
    where target_id = ${targetId} and target_type = ${targetType} and withholds and state <> 'open' and not evidence_erased`);
  for (const removal of removals) await setWithholding(context, removal, false);
  await context.db.rows(sql`
    update sanctions set state = 'overturned'
    where kind = 'removal' and case_id = any (${removals.map(({ id }) => id)}::uuid[])`);
  return removals.length > 0;
}

export function restoreContent(context, moderator, reportId, { reason }) {
  return context.transaction(async (context) => {
    const reportCase = await lockCase(context, moderator, reportId);
    const { id, authorId, targetType } = reportCase;
    if (!(await undoRemovals(context, reportCase))) throw conflict('not_removed', 'There is nothing to restore.');
    await audit(context, moderator.id, 'content_restored', {
      memberId: authorId,
      subjectId: id,
      reason,
      detail: { targetType },
    });
    if (authorId) await tell(context, [authorId], 'restored', id, 'Standing');
  });
}

export const showsEvidence = sql`exists (
  select from media_holds hold join reports on reports.id = hold.holder_id join report_cases item on item.id = case_id
  where hold.media_id = media.id and ${notAboutViewer})`;
