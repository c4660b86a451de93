import { subDays } from 'date-fns/subDays';

import { hasEnded, isConfirmed, isOver } from '../../../rules/plans.js';
import { sql } from '../../platform/database/index.js';
import { forbidden, invalid } from '../../platform/errors.js';
import { hidesFrom, joinViewer } from '../members/visibility.js';
import { fileReport } from '../moderation/reports.js';
import { tell } from './notices.js';
import { changePlan, findPlan, membersWith, refreshPlansOf, TAKING_PART } from './roster.js';
import { fromHosts, joinMine, viewerInAudience } from './visibility.js';

const reportableSince = ({ clock }) => subDays(clock.now(), 30);

// The meeting point is left out: it is for those who are going, and moderators are not.
const wordingOf = (plan) => [plan.title, plan.description, plan.bring, plan.cancelReason].filter(Boolean).join('\n\n');

export async function keepWording({ db, clock }, before, after) {
  if (wordingOf(before) === wordingOf(after)) return;
  await db.rows(sql`
    insert into plan_wordings (plan_id, text, replaced_at) values (${before.id}, ${wordingOf(before)}, ${clock.now()})`);
}

export const forgetOldWordings = (context) =>
  context.db.rows(sql`delete from plan_wordings where replaced_at < ${reportableSince(context)}`);

/** A plan reached whoever was ever in it, and whoever could see it before a recent block. */
export async function evidence(context, reporter, planId) {
  const { db } = context;
  const plan = await db.row(sql`
    select plan.* from plans plan ${joinViewer(reporter.id)} ${joinMine}
    where plan.id = ${planId} and (mine.member_id is not null or (${viewerInAudience} and not exists (
      select ${fromHosts} and (${hidesFrom('host', 'viewer')} or exists (
        select from blocks
        where (blocker_id, blocked_id) in ((host.id, viewer.id), (viewer.id, host.id))
          and created_at < greatest(plan.created_at, ${reportableSince(context)}))))))`);
  if (!plan) return undefined;
  const surrounding = await db.rows(sql`
    select ${plan.hostId}::uuid as author_id, text, replaced_at as created_at, false as reported
    from plan_wordings where plan_id = ${planId} order by replaced_at limit 20`);
  const partyIds = await membersWith(context, plan, ['host']);
  return { authorId: plan.hostId, partyIds, text: wordingOf(plan), mediaIds: [], surrounding };
}

export async function withhold(context, planId, withheld) {
  // A report can outlive its plan.
  if (!(await context.db.row(sql`select id from plans where id = ${planId}`))) return;
  await changePlan(context, planId, async (context, plan) => {
    await context.db.rows(sql`update plans set withheld = ${withheld} where id = ${planId}`);
    const memberIds = await membersWith(context, plan, TAKING_PART);
    refreshPlansOf(context, memberIds);
    if (withheld === plan.withheld || isOver(plan, context.clock.now())) return;
    await tell(context, plan, withheld ? 'plan_withdrawn' : 'plan_restored', memberIds);
  });
}

/** The plan, if it took place and the viewer was there. */
export async function findAttendedPlan(context, viewer, planId) {
  const plan = await findPlan(context, viewer, planId);
  if (isConfirmed(plan.myStatus) && !plan.cancelled && hasEnded(plan, context.clock.now())) return plan;
  throw forbidden('This is for those who went, once the plan is over.');
}

/** The private answer to "Was all well?". A concern is about the plan, or with `aboutId` about one member. */
export const answerAfterwards = (context, viewer, planId, concern) =>
  context.transaction(async (context) => {
    const plan = await findAttendedPlan(context, viewer, planId);
    await context.db.rows(sql`
      update plan_members set all_well = ${!concern} where plan_id = ${planId} and member_id = ${viewer.id}`);
    if (!concern) return;

    const { aboutId, note } = concern;
    if (!aboutId && plan.hostId === viewer.id) throw invalid({ aboutId: 'Choose whom this is about.' });
    const target = aboutId ? { targetType: 'user', targetId: aboutId } : { targetType: 'plan', targetId: planId };
    await fileReport(context, viewer, { ...target, reason: 'other', note });
  });
