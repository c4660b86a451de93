import { empty, sql } from '../../platform/database/index.js';
import { found } from '../../platform/errors.js';
import { firstRows, readCursor, toPage } from '../../platform/paging.js';
import { canSee, joinViewer } from '../members/visibility.js';
import { selectPosts, toPost } from './card.js';
import { canOpenPost, postIsVisible, showsMember } from './visibility.js';

// Times are given as sub-selects. That hides them from the planner, which would otherwise plan anew on every call.

const AFTER_EVERYTHING = ['infinity', 'ffffffff-ffff-ffff-ffff-ffffffffffff'];

/** The key below which a newest-first page starts. */
export function startOf(cursor) {
  const [time, id] = readCursor(cursor) ?? AFTER_EVERYTHING;
  return sql`((select ${time}::timestamptz), ${id}::uuid)`;
}

const isOlderPost = (start) =>
  sql`post.expires_at is null and post.deleted_at is null and (post.created_at, post.id) < ${start}`;
const NEWEST_FIRST = sql`order by post.created_at desc, post.id desc`;

const olderPosts = (viewer, now, start, filter = empty) => sql`
  select post.* from posts post ${joinViewer(viewer.id)}
  where ${isOlderPost(start)} ${filter} and ${canOpenPost(now)} ${NEWEST_FIRST}`;

const circleOf = (viewer) => sql`(
  select friend_id from friendships where member_id = ${viewer.id} union all select ${viewer.id}::uuid) circle`;

/**
 * The work depends on the number of friends, not of posts. One index probe finds each friend's latest post. If
 * `count` of those can be opened, nothing older than the last of them is on the page, and few friends remain to read.
 */
const friendsPosts = (viewer, now, start, count) => sql`
  with latest as materialized (
    select post.* from ${circleOf(viewer)}, lateral (
      select post.id, post.author_id, post.created_at from posts post
      where post.author_id = circle.friend_id and ${isOlderPost(start)} ${NEWEST_FIRST} limit 1) post),
  horizon as materialized (
    select coalesce((
      select head.created_at from (select * from latest order by created_at desc offset 0) head,
      lateral (
        select from posts post ${joinViewer(viewer.id)} where post.id = head.id and ${canOpenPost(now)} offset 0) open
      order by head.created_at desc offset ${count - 1} limit 1), '-infinity') as since)
  select post.* from latest, horizon, lateral (${firstRows(
    olderPosts(viewer, now, start, sql`and post.author_id = latest.author_id and post.created_at >= horizon.since`),
    count,
  )}) post
  where latest.created_at >= horizon.since ${NEWEST_FIRST}`;

async function pageOfPosts({ db }, viewer, now, source, limit) {
  const rows = await db.rows(sql`${selectPosts(viewer, now, firstRows(source, limit + 1))} ${NEWEST_FIRST}`);
  return toPage(rows.map(toPost), limit);
}

export function readFeed(context, viewer, { scope, cursor, limit }) {
  const [now, start] = [context.clock.now(), startOf(cursor)];
  const source = scope === 'friends' ? friendsPosts(viewer, now, start, limit + 1) : olderPosts(viewer, now, start);
  return pageOfPosts(context, viewer, now, source, limit);
}

export async function readMemberPosts(context, viewer, memberId, { cursor, limit }) {
  const now = context.clock.now();
  found(
    await context.db.row(sql`
      select member.id from members member ${joinViewer(viewer.id)}
      where member.id = ${memberId} and ${canSee('member')}`),
  );
  const source = olderPosts(viewer, now, startOf(cursor), sql`and post.author_id = ${memberId}`);
  return pageOfPosts(context, viewer, now, source, limit);
}

export async function readPost({ db, clock }, viewer, postId) {
  const now = clock.now();
  const source = sql`
    select post.* from posts post ${joinViewer(viewer.id)} where post.id = ${postId} and ${canOpenPost(now)}`;
  return toPost(found(await db.row(selectPosts(viewer, now, source))));
}

export async function findVisibleIds({ db, clock }, viewer, postIds) {
  const ids = await db.column(sql`
    select held.id from unnest(${postIds}::uuid[]) held (id) ${joinViewer(viewer.id)}
    where ${postIsVisible(sql`held.id`, clock.now())}`);
  return { ids };
}

const STORY_COLUMNS = sql`,
  post.author_id = viewer.id or exists (
    select from story_views where post_id = post.id and member_id = viewer.id offset 0) as seen,
  case when post.author_id = viewer.id then (
    select count(*) from story_views look where look.post_id = post.id and ${showsMember('look.member_id')})
  end as view_count`;

export async function readStories({ db, clock }, viewer, { scope, cursor, limit }) {
  const now = clock.now();
  const order = sql`order by post.expires_at desc, post.id desc`;
  const isOnPage = sql`post.expires_at > ${now} and (post.expires_at, post.id) < ${startOf(cursor)}`;
  const ofFriends = sql`(
    select post.* from ${circleOf(viewer)}, lateral (
      select * from posts post where post.author_id = circle.friend_id and ${isOnPage} offset 0) post
    ${order} offset 0)`;
  const source = sql`
    select post.* from ${scope === 'friends' ? ofFriends : sql`posts`} post ${joinViewer(viewer.id)}
    where ${isOnPage} and ${canOpenPost(now)} ${order}`;
  const rows = await db.rows(sql`${selectPosts(viewer, now, firstRows(source, limit + 1), STORY_COLUMNS)} ${order}`);
  return toPage(rows.map(toPost), limit, (story) => [story.expiresAt, story.id]);
}
