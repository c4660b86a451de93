import { subDays } from 'date-fns/subDays';
import { z } from 'zod';

import { empty, sql } from '../../platform/database/index.js';
import { found } from '../../platform/errors.js';
import { readCursor, toPage } from '../../platform/paging.js';
import { memberCard, memberSchema } from '../members/card.js';
import { canSee, hidesFrom, joinViewer, notReported } from '../members/visibility.js';
import { placeIsShown, requirePlace } from './visibility.js';

const KEPT_DAYS = 30;

export const commentSchema = z.object({
  id: z.string(),
  placeId: z.string(),
  userId: z.string(),
  text: z.string(),
  rating: z.number().nullable(),
  createdAt: z.string(),
  author: memberSchema,
});

const withAuthor = sql`place_comments comment join members author on author.id = comment.author_id`;
const commentIsShown = sql`comment.deleted_at is null and not comment.withheld
  and ${canSee('author')} and ${notReported('comment.id')}`;

const selectComments = ({ db, clock }, viewer, choice) =>
  db.rows(sql`
    select comment.*, author.id as user_id, ${memberCard('author', clock.now())} as author
    from ${withAuthor} ${joinViewer(viewer.id)} where ${choice}`);

export async function listComments(context, viewer, placeId, { cursor, limit }) {
  await requirePlace(context, viewer, placeId);
  const after = readCursor(cursor);
  const rows = await selectComments(
    context,
    viewer,
    sql`comment.place_id = ${placeId} and ${commentIsShown}
      ${after ? sql`and (comment.created_at, comment.id) < (${after[0]}, ${after[1]})` : empty}
      order by comment.created_at desc, comment.id desc limit ${limit + 1}`,
  );
  return toPage(rows, limit);
}

export async function addComment(context, viewer, placeId, { clientId, text }) {
  await requirePlace(context, viewer, placeId);
  await context.db.rows(sql`
    insert into place_comments (place_id, author_id, client_id, text, created_at)
    values (${placeId}, ${viewer.id}, ${clientId}, ${text}, ${context.clock.now()})
    on conflict (author_id, client_id) do nothing`);
  const [comment] = await selectComments(context, viewer, sql`author.id = viewer.id and client_id = ${clientId}`);
  return comment;
}

/** Makes a change to the ratings of these places and recomputes their averages, one writer at a time. */
const changeRatings = (context, placeIds, change) =>
  context.transaction(async (context) => {
    const chosen = sql`id = any (${placeIds}::uuid[])`;
    await context.db.rows(sql`select from places where ${chosen} order by id for no key update`);
    const result = await change(context);
    await context.db.rows(sql`
      update places set (rating_avg, rating_count) = (
        select avg(rating), count(*) from place_comments
        where place_id = places.id and rating is not null and deleted_at is null and not withheld)
      where ${chosen}`);
    return result;
  });

/** Changed words make a new comment, so that the old ones can still be reported. Left out, they stay. */
export async function ratePlace(context, viewer, placeId, { rating, text = null }) {
  await requirePlace(context, viewer, placeId);
  const now = context.clock.now();
  const current = sql`rating is not null and deleted_at is null`;
  const { id } = await changeRatings(context, [placeId], async ({ db }) => {
    await db.rows(sql`
      update place_comments set deleted_at = ${now}
      where place_id = ${placeId} and author_id = ${viewer.id} and ${current} and text <> ${text}`);
    return db.row(sql`
      insert into place_comments (place_id, author_id, text, rating, created_at)
      values (${placeId}, ${viewer.id}, ${text ?? ''}, ${rating}, ${now})
      on conflict (place_id, author_id) where ${current} do update set rating = excluded.rating
      returning id`);
  });
  const [comment] = await selectComments(context, viewer, sql`comment.id = ${id}`);
  return comment;
}

/** Applies `change` to the comments that `choice` picks, and says whether there were any. */
async function updateComments(context, change, choice) {
  const placeIds = await context.db.column(sql`select distinct place_id from place_comments where ${choice}`);
  if (placeIds.length === 0) return false;
  await changeRatings(context, placeIds, ({ db }) => db.rows(sql`update place_comments set ${change} where ${choice}`));
  return true;
}

const deleteComments = (context, choice) =>
  updateComments(context, sql`deleted_at = coalesce(deleted_at, ${context.clock.now()})`, choice);

export const deleteComment = async (context, viewer, placeId, commentId) =>
  found(await deleteComments(context, sql`id = ${commentId} and place_id = ${placeId} and author_id = ${viewer.id}`));

export const deleteCommentsOf = (context, memberId) => deleteComments(context, sql`author_id = ${memberId}`);

export const purgeDeletedComments = ({ db, clock }) =>
  db.rows(sql`delete from place_comments where deleted_at <= ${subDays(clock.now(), KEPT_DAYS)}`);

export const commentSubject = {
  visible: (id) => sql`exists (
    select from ${withAuthor} join places place on place.id = comment.place_id
    where comment.id = ${id} and ${commentIsShown} and ${placeIsShown('place')})`,

  // A block leaves reportable what was written before it.
  evidence: ({ db, clock }, reporter, id) =>
    db.row(sql`
      select comment.author_id, concat_ws(E'\\n', comment.rating || '/5', nullif(comment.text, '')) as text,
        '{}'::uuid[] as media_ids, '[]'::json as surrounding
      from ${withAuthor} ${joinViewer(reporter.id)}
      where comment.id = ${id} and (comment.deleted_at is null or comment.deleted_at > ${subDays(clock.now(), KEPT_DAYS)})
        and not ${hidesFrom('author', 'viewer')}
        and not exists (
          select from blocks where created_at < comment.created_at
            and (blocker_id, blocked_id) in ((author.id, viewer.id), (viewer.id, author.id)))`),

  withhold: (context, id, withheld) => updateComments(context, sql`withheld = ${withheld}`, sql`id = ${id}`),
};
