import { raw, sql } from '../../platform/database/index.js';
import { found } from '../../platform/errors.js';
import { areFriends, canSee, joinViewer, notReported } from '../members/visibility.js';

// Conditions over rows named by their alias. `offset 0` keeps each one a few index probes for its row; without it
// the planner may hash the whole of `blocks` or `friendships` to filter a page of twenty.

/** The member whose id is in `column` is one whom `viewer` may see, and meets `condition` as `person`. */
export const showsMember = (column, condition = sql`true`) => sql`exists (
  select from members person where person.id = ${raw(column)} and ${canSee('person')} and ${condition} offset 0)`;

/** What a post and a comment have in common. */
function isStanding(alias, condition = sql`true`) {
  const row = raw(alias);
  return sql`${row}.deleted_at is null and not ${row}.withheld
    and ${showsMember(`${alias}.author_id`, sql`${condition} and ${notReported(`${alias}.id`)}`)}`;
}

const isForViewer = (alias) =>
  isStanding(
    alias,
    sql`(${raw(alias)}.audience = 'members' or person.id = viewer.id or ${areFriends('viewer', 'person')})`,
  );

/** A repost shows only to those who may see its original too, so it never widens the audience. */
export const canOpenPost = (now) => sql`(
  (post.expires_at is null or post.expires_at > ${now}) and ${isForViewer('post')}
  and (post.repost_of_id is null or exists (
    select from posts reposted
    where reposted.id = post.repost_of_id and reposted.allow_reposts and ${isForViewer('reposted')} offset 0)))`;

/** Says nothing of the post that it is under. A reply goes with its parent. */
export const canReadComment = () => sql`(
  ${isStanding('comment')}
  and (comment.parent_id is null or exists (
    select from post_comments parent where parent.id = comment.parent_id and ${isStanding('parent')} offset 0)))`;

export const postIsVisible = (id, now) =>
  sql`exists (select from posts post where post.id = ${id} and ${canOpenPost(now)} offset 0)`;

export const commentIsVisible = (id, now) => sql`exists (
  select from post_comments comment
  where comment.id = ${id} and ${canReadComment()} and ${postIsVisible(raw('comment.post_id'), now)} offset 0)`;

/** The row of a post that the viewer can open. */
export async function requirePost({ db, clock }, viewer, postId) {
  return found(
    await db.row(sql`
      select post.* from posts post ${joinViewer(viewer.id)}
      where post.id = ${postId} and ${canOpenPost(clock.now())}`),
  );
}
