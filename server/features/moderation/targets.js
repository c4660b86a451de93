import { sql } from '../../platform/database/index.js';

// What a client may call a thing, and the subjects that it can then be.
const SUBJECTS_OF = { story: ['post'], comment: ['comment', 'place_comment'] };

const subjectOf = ({ features }, type) => features.find((feature) => feature.subjects?.[type])?.subjects[type];

/** An SQL condition: the case `item` is not about the moderator `viewer`. */
export const notAboutViewer = sql`(item.author_id is distinct from viewer.id
  and not exists (select from report_parties where case_id = item.id and member_id = viewer.id))`;

/** What the owning feature knows of a thing, if it ever reached the reporter. */
export async function findEvidence(context, reporter, { targetType, targetId }) {
  for (const type of SUBJECTS_OF[targetType] ?? [targetType]) {
    const evidence = await subjectOf(context, type)?.evidence?.(context, reporter, targetId);
    if (evidence) return { ...evidence, targetType: type };
  }
}

/** Puts all reports and decisions on one item in a row. Targets have no common table whose row could be locked. */
export const lockTarget = ({ db }, targetId) =>
  db.rows(sql`select pg_advisory_xact_lock(hashtextextended(${targetId}, 0))`);

/** Sets whether one case withholds its item, and tells the owning feature if that changes anything. Needs the lock. */
export async function setWithholding(context, reportCase, withholds) {
  const { id, targetType, targetId } = reportCase;
  const changed = await context.db.row(sql`
    update report_cases set withholds = ${withholds}
    where id = ${id} and withholds <> ${withholds}
    returning exists (
      select from report_cases other
      where other.target_id = ${targetId} and other.target_type = ${targetType} and other.id <> ${id} and other.withholds
    ) as withheld_anyway`);
  if (changed && !changed.withheldAnyway) await subjectOf(context, targetType).withhold?.(context, targetId, withholds);
}
