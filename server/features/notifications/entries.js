import { z } from 'zod';

import { instant } from '../../../rules/fields.js';
import { MANY_OTHERS } from '../../../rules/notifications.js';
import { empty, join, raw, sql } from '../../platform/database/index.js';
import { readCursor, toPage } from '../../platform/paging.js';
import { memberCard, memberSchema } from '../members/card.js';
import { canSee } from '../members/visibility.js';

// A badge shows no more than "99+".
const MOST_COUNTED = 100;

export const entrySchema = z.object({
  id: z.string(),
  kind: z.string(),
  subjectType: z.string(),
  subjectId: z.string(),
  detail: z.looseObject({}),
  actor: memberSchema.nullable(),
  otherCount: z.number(),
  unread: z.boolean(),
  createdAt: instant,
});

export const seesActor = (actorId) => sql`(${actorId} is null or exists (
  select from members notice_actor where notice_actor.id = ${actorId} and ${canSee('notice_actor')}))`;

/**
 * Whether `viewer` is shown a row of `notifications`. One whose subject no feature vouches for is not shown.
 * The alias is read inside every feature's condition, so it must be one that none of them uses.
 */
function isShown({ features }, alias, now) {
  const row = raw(alias);
  const cases = features
    .flatMap((feature) => Object.entries(feature.subjects ?? {}))
    .filter(([, subject]) => subject.visible)
    .map(([type, subject]) => sql`when ${raw(`'${type}'`)} then ${subject.visible(sql`${row}.subject_id`, now)}`);
  return sql`(viewer.notification_choices -> ${row}.choice is distinct from 'false'
    and ${seesActor(sql`${row}.actor_id`)}
    and case ${row}.subject_type ${join(cases, ' ')} else false end)`;
}

const inThreadOfNotice = (alias) =>
  raw(`notifications ${alias} where ${alias}.recipient_id = notice.recipient_id and ${alias}.thread = notice.thread`);

/** The `from` and `where` of the rows, named `notice`, that stand for an entry: the newest shown of each thread. */
const newestOfEachThread = (context, now) => sql`
  from notifications notice join members viewer on viewer.id = notice.recipient_id
  where ${isShown(context, 'notice', now)} and (
    select true from ${inThreadOfNotice('later_notice')}
      and (later_notice.created_at, later_notice.id) > (notice.created_at, notice.id) and ${isShown(context, 'later_notice', now)}
    limit 1) is null`;

/** The entries that `narrowing`, the rest of a query over `notice`, picks. */
export function readEntries(context, narrowing) {
  const now = context.clock.now();
  return context.db.rows(sql`
    select notice.id, notice.recipient_id, notice.kind, notice.subject_type, notice.subject_id, notice.detail,
      notice.created_at, notice.read_at is null as unread,
      (select ${memberCard('actor', now)} from members actor where actor.id = notice.actor_id) as actor,
      (select least(count(distinct sibling_notice.actor_id), ${MANY_OTHERS}) from ${inThreadOfNotice('sibling_notice')}
        and sibling_notice.actor_id <> notice.actor_id and ${isShown(context, 'sibling_notice', now)}) as other_count
    ${newestOfEachThread(context, now)} and ${narrowing}`);
}

export async function listEntries(context, viewer, { cursor, limit }) {
  const after = readCursor(cursor);
  const entries = await readEntries(
    context,
    sql`notice.recipient_id = ${viewer.id}
      ${after ? sql`and (notice.created_at, notice.id) < (${new Date(after[0])}, ${after[1]})` : empty}
      order by notice.created_at desc, notice.id desc limit ${limit + 1}`,
  );
  return toPage(entries, limit);
}

export function countUnread(context, viewer) {
  return context.db.row(sql`
    select count(*) from (
      select ${newestOfEachThread(context, context.clock.now())}
        and notice.recipient_id = ${viewer.id} and notice.read_at is null
      limit ${MOST_COUNTED}) unread`);
}

/** `upTo` is the time of the newest entry seen, so that one which arrives meanwhile stays unread. */
export async function markRead({ db, clock, live }, viewer, { upTo }) {
  const now = clock.now();
  await db.rows(sql`
    update notifications set read_at = ${now}
    where recipient_id = ${viewer.id} and read_at is null and created_at <= ${new Date(upTo ?? now)}`);
  live.send([viewer.id], 'notification.update', {});
}
