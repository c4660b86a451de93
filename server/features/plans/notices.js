import { toWallClock } from '../../../rules/wallClock.js';
import { notify } from '../notifications/notify.js';

// News of a plan that can no longer be opened points at the member's own list instead.
const subjectTypeOf = (kind) => (kind === 'plan_withdrawn' ? 'own_plans' : 'plan');

/** A notice names a plan by its day alone, since a title or a place could be read over a shoulder. */
export async function tell(context, plan, kind, recipientIds, actorId) {
  if (recipientIds.length === 0) return;
  const detail = { day: toWallClock(plan.startsAt, plan.timeZone).date };
  await notify(context, { recipientIds, actorId, kind, subjectType: subjectTypeOf(kind), subjectId: plan.id, detail });
}
