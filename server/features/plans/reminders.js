import { milliseconds } from 'date-fns/milliseconds';

import { sql } from '../../platform/database/index.js';
import { tell } from './notices.js';
import { CONFIRMED, membersWith, planColumns } from './roster.js';

const BATCH = 50;

/** The notices of a plan's life, in order. Each is worth sending from `from` until `until`. */
function timetable({ startsAt, endsAt }) {
  const [start, end] = [+new Date(startsAt), +new Date(endsAt)];
  const soon = start - milliseconds({ hours: 2 });
  return [
    { kind: 'plan_reminder_day', from: start - milliseconds({ days: 1 }), until: soon },
    { kind: 'plan_reminder_soon', from: soon, until: start },
    { kind: 'plan_ended', from: end, until: end + milliseconds({ days: 7 }) },
  ];
}

export function nextNoticeTime(times, now) {
  const next = timetable(times).find(({ from }) => from > now);
  return next ? new Date(next.from) : null;
}

/** A notice and the step to the next share a transaction and the plan's lock, so each is sent once. */
async function sendBatch(context) {
  const { db, clock } = context;
  const now = clock.now();
  const plans = await db.rows(sql`
    select ${planColumns} from plans plan where notice_due_at <= ${now}
    order by notice_due_at limit ${BATCH} for no key update skip locked`);
  for (const plan of plans) {
    const due = timetable(plan).find(({ from, until }) => from <= now && now < until);
    if (due) await tell(context, plan, due.kind, await membersWith(context, plan, CONFIRMED));
    await db.rows(sql`update plans set notice_due_at = ${nextNoticeTime(plan, now)} where id = ${plan.id}`);
  }
  return plans.length;
}

export async function sendDueNotices(context) {
  while ((await context.transaction(sendBatch)) === BATCH);
}
