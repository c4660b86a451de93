import { toWallClock } from '../../../rules/wallClock.js';
import { notify } from '../notifications/notify.js';

/** A notice names a plan by its day alone, since a title or a place could be read over a shoulder. */
export async function tell(context, plan, kind, recipientIds, actorId) {
  if (recipientIds.length === 0) return;
  const detail = { day: Date.parse(toWallClock(plan.startsAt, plan.timeZone).date) };
  await notify(context, { recipientIds, actorId, kind, subjectType: 'plan', subjectId: plan.id, detail });
}
