import { randomUUID } from 'node:crypto';

import { raise } from '../../platform/context.js';
import { sql } from '../../platform/database/index.js';
import { found, invalid } from '../../platform/errors.js';
import { requireOpenGate } from '../auth/admission.js';
import { block } from '../blocks/blocks.js';
import { takeSnapshot } from './evidence.js';
import { findEvidence, lockTarget, setWithholding } from './targets.js';

/** A member cannot hide an item a second time after a moderator has brought it back. */
async function mayQuarantine({ db }, reporterId, targetId) {
  const reporter = await db.row(sql`
    select can_quarantine and not exists (
      select from reports join report_cases earlier on earlier.id = case_id
      where reporter_id = ${reporterId} and reports.target_id = ${targetId} and quarantines and earlier.state <> 'open'
    ) as may
    from members where id = ${reporterId}`);
  return reporter.may;
}

/** Reports whatever reached the viewer. Repeating an open report adds to it and returns it again. */
export function fileReport(context, viewer, { targetType: namedType, targetId, reason, note, alsoBlock }) {
  if (!viewer.joinedAt) requireOpenGate(viewer);

  return context.transaction(async (context) => {
    const { db, clock } = context;
    await lockTarget(context, targetId);
    const evidence = found(await findEvidence(context, viewer, { targetType: namedType, targetId }));
    const { targetType } = evidence;
    // A place is nobody's: whoever suggested it does not answer for it, and stays unknown.
    const authorId = targetType === 'place' ? null : evidence.authorId;
    if (authorId === viewer.id) throw invalid({ targetId: 'You cannot report yourself or what you wrote.' });

    const newId = randomUUID();
    const now = clock.now();
    const urgent = reason === 'minor';
    const quarantines = urgent && (await mayQuarantine(context, viewer.id, targetId));
    const reportCase = await db.row(sql`
      insert into report_cases as known (id, target_type, target_id, author_id, urgent, created_at)
      values (${newId}, ${targetType}, ${targetId}, ${authorId}, ${urgent}, ${now})
      on conflict (target_id, target_type) where state = 'open' do update set urgent = known.urgent or excluded.urgent
      returning id, target_type, target_id`);
    const report = await db.row(sql`
      insert into reports as known (id, case_id, reporter_id, target_type, target_id, reason, note, quarantines, created_at)
      values (${newId}, ${reportCase.id}, ${viewer.id}, ${targetType}, ${targetId}, ${reason}, ${note ?? ''},
        ${quarantines}, ${now})
      on conflict (case_id, reporter_id) do update set
        reason = case when ${urgent} then excluded.reason else known.reason end,
        note = coalesce(nullif(excluded.note, ''), known.note),
        quarantines = known.quarantines or excluded.quarantines
      returning id, target_type, target_id, reason, created_at`);

    await db.rows(sql`
      insert into report_parties (case_id, member_id)
      select ${reportCase.id}, unnest(${evidence.partyIds ?? []}::uuid[]) on conflict do nothing`);
    if (report.id === newId) {
      const snapshot = await takeSnapshot(context, report.id, evidence);
      await db.rows(sql`update reports set snapshot = ${snapshot} where id = ${report.id}`);
    }
    // First, since a block locks both members and that must come before the rows that the rest locks.
    if (alsoBlock && authorId) await block(context, viewer.id, authorId);
    if (quarantines) await setWithholding(context, reportCase, true);
    await raise(context, 'reported', { reporterId: viewer.id, targetType, targetId });
    return { ...report, state: 'open' };
  });
}
