import { raw, sql } from '../../platform/database/index.js';
import { areFriends, hidesFrom, joinViewer } from '../members/visibility.js';
import { keptSince } from './retention.js';
import { commentIsVisible, postIsVisible } from './visibility.js';

/** The post or comment could have been shown to `viewer` at some time after `since`, whatever has happened to it. */
function couldReach(alias, since, condition = sql`true`) {
  const row = raw(alias);
  const reachableFrom = sql`greatest(${row}.created_at, ${since})`;
  return sql`coalesce(${row}.deleted_at, 'infinity') > ${since} and exists (
    select from members writer where writer.id = ${row}.author_id and (writer.id = viewer.id or (
      not (${hidesFrom('writer', 'viewer')} and viewer.account_type = any (${row}.first_hidden_from))
      and not exists (
        select from blocks where (blocker_id, blocked_id) in ((writer.id, viewer.id), (viewer.id, writer.id))
          and blocks.created_at < ${reachableFrom})
      and ${condition})))`;
}

function wasInAudience(alias, since) {
  const row = raw(alias);
  const audience = sql`(
    ${row}.audience = 'members' or ${row}.narrowed_at > ${since} or ${areFriends('viewer', 'writer')} or exists (
      select from ended_friendships
      where member_id = viewer.id and friend_id = writer.id and ended_at > greatest(${row}.created_at, ${since})))`;
  return sql`coalesce(${row}.expires_at, 'infinity') > ${since} and ${couldReach(alias, since, audience)}`;
}

const postCouldReach = (since) => sql`${wasInAudience('post', since)} and (post.repost_of_id is null or exists (
  select from posts reposted where reposted.id = post.repost_of_id and ${wasInAudience('reposted', since)}))`;

async function postEvidence({ db, clock }, reporter, postId) {
  const post = await db.row(sql`
    select post.* from posts post ${joinViewer(reporter.id)}
    where post.id = ${postId} and ${postCouldReach(keptSince(clock.now()))}`);
  if (!post) return null;

  const { authorId, text, repostOfId } = post;
  const mediaIds = await db.column(sql`
    select id from media where subject_id = ${repostOfId ?? postId} order by position`);
  const earlier = await db.rows(sql`
    select author_id, text, created_at, false as reported from posts where id = ${repostOfId}
    union all
    select ${authorId}::uuid, text, written_at, true from post_revisions where post_id = ${postId}
    order by created_at`);
  const current = { authorId, text, createdAt: post.editedAt ?? post.createdAt, reported: true };
  return { authorId, text, mediaIds, surrounding: earlier.length > 0 ? [...earlier, current] : [] };
}

async function commentEvidence({ db, clock }, reporter, commentId) {
  const since = keptSince(clock.now());
  const comment = await db.row(sql`
    select comment.* from post_comments comment join posts post on post.id = comment.post_id ${joinViewer(reporter.id)}
    where comment.id = ${commentId} and ${couldReach('comment', since)} and ${postCouldReach(since)}`);
  if (!comment) return null;

  const surrounding = await db.rows(sql`
    select author_id, text, created_at, false as reported from posts where id = ${comment.postId}
    union all
    select author_id, text, created_at, id = ${commentId} from post_comments
    where id in (${commentId}, ${comment.parentId})
    order by created_at`);
  return { authorId: comment.authorId, text: comment.text, mediaIds: [], surrounding };
}

const withholdIn =
  (table) =>
  ({ db }, id, withheld) =>
    db.rows(sql`update ${raw(table)} set withheld = ${withheld} where id = ${id}`);

export const subjects = {
  post: { visible: postIsVisible, evidence: postEvidence, withhold: withholdIn('posts') },
  comment: { visible: commentIsVisible, evidence: commentEvidence, withhold: withholdIn('post_comments') },
};
