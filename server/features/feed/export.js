import { sql } from '../../platform/database/index.js';

export async function exportData({ db, clock }, memberId) {
  return {
    posts: await db.rows(sql`
      select id, text, audience, nudity, place_id, plan_id, repost_of_id, created_at, edited_at, expires_at,
        array(select id::text from media where subject_id = posts.id order by position) as media_ids
      from posts
      where author_id = ${memberId} and deleted_at is null and (expires_at is null or expires_at > ${clock.now()})
      order by created_at`),
    comments: await db.rows(sql`
      select id, post_id, parent_id, text, created_at from post_comments
      where author_id = ${memberId} and deleted_at is null order by created_at`),
    reactions: await db.rows(sql`
      select post_id, kind, created_at from post_reactions where member_id = ${memberId} order by created_at`),
    storiesSeen: await db.rows(sql`
      select post_id, created_at from story_views where member_id = ${memberId} order by created_at`),
  };
}
