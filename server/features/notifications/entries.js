import { z } from 'zod';

import { instant } from '../../../rules/fields.js';
import { MANY_OTHERS, THREADED_SUBJECTS } from '../../../rules/notifications.js';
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

/** With the ids in a subquery, PostgreSQL plans a statement once rather than for each length of list. */
export const unseenByPlanner = (ids) => sql`(select ${ids}::uuid[])::uuid[]`;

export const seesActor = (actorId) => sql`(${actorId} is null or exists (
  select from members notice_actor where notice_actor.id = ${actorId} and ${canSee('notice_actor')}))`;

const subjectsOf = ({ features }) =>
  features.flatMap((feature) => Object.entries(feature.subjects ?? {})).filter(([, subject]) => subject.visible);

/**
 * Whether `viewer` is shown a row of `notifications`. One whose subject is not among `subjects` is not shown.
 * The alias is read inside every feature's condition, so it must be one that none of them uses.
 */
function isShown(subjects, alias, now) {
  if (subjects.length === 0) return sql`false`;
  const row = raw(alias);
  const cases = subjects.map(
    ([type, subject]) => sql`when ${raw(`'${type}'`)} then ${subject.visible(sql`${row}.subject_id`, now)}`,
  );
  return sql`(viewer.notification_choices -> ${row}.choice is distinct from 'false'
    and ${seesActor(sql`${row}.actor_id`)}
    and case ${row}.subject_type ${join(cases, ' ')} else false end)`;
}

/** The `from` and `where` of the shown rows in the thread of `notice`. */
function fromThread(subjects, alias, now) {
  const row = raw(alias);
  const threaded = subjects.filter(([type]) => THREADED_SUBJECTS.includes(type));
  return sql`from notifications ${row}
    where ${row}.recipient_id = notice.recipient_id and ${row}.thread = notice.thread and ${isShown(threaded, alias, now)}`;
}

/**
 * The `from` and `where` of the rows, named `notice`, that stand for an entry: the newest shown of each thread.
 * Most rows have a later one, and `case` spares those their own check.
 */
const newestOfEachThread = (subjects, now) => sql`
  from notifications notice join members viewer on viewer.id = notice.recipient_id
  where case when exists (
    select ${fromThread(subjects, 'later_notice', now)}
      and (later_notice.created_at, later_notice.id) > (notice.created_at, notice.id) offset 0)
    then false else ${isShown(subjects, 'notice', now)} end`;

/** The entries about `subjects` that `narrowing`, the rest of a query over `notice`, picks. */
function readEntries({ db, clock }, subjects, narrowing) {
  const now = clock.now();
  return db.rows(sql`
    select notice.id, notice.recipient_id, notice.kind, notice.subject_type, notice.subject_id, notice.detail,
      notice.created_at, notice.read_at is null as unread,
      (select ${memberCard('actor', now)} from members actor where actor.id = notice.actor_id) as actor,
      (select least(count(distinct sibling_notice.actor_id), ${MANY_OTHERS})
        ${fromThread(subjects, 'sibling_notice', now)} and sibling_notice.actor_id <> notice.actor_id) as other_count
    ${newestOfEachThread(subjects, now)} and ${narrowing}`);
}

/** Leaving out the other types of subject makes the query a fraction of the size to plan and to start. */
export function readAdded(context, subjectType, ids) {
  const subjects = subjectsOf(context).filter(([type]) => type === subjectType);
  return readEntries(context, subjects, sql`notice.id = any (${unseenByPlanner(ids)})`);
}

export async function listEntries(context, viewer, { cursor, limit }) {
  const after = readCursor(cursor);
  const entries = await readEntries(
    context,
    subjectsOf(context),
    sql`notice.recipient_id = ${viewer.id}
      ${after ? sql`and (notice.created_at, notice.id) < (${new Date(after[0])}, ${after[1]})` : empty}
      order by notice.created_at desc, notice.id desc limit ${limit + 1}`,
  );
  return toPage(entries, limit);
}

export function countUnread(context, viewer) {
  return context.db.row(sql`
    select count(*) from (
      select ${newestOfEachThread(subjectsOf(context), context.clock.now())}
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
