import { raw, sql } from '../../platform/database/index.js';
import { forbidden, notFound } from '../../platform/errors.js';
import { toPage } from '../../platform/paging.js';
import { joinViewer } from '../members/visibility.js';
import { notify, retract } from '../notifications/notify.js';
import { cardOfMember } from './card.js';
import { readPost, startOf } from './timelines.js';
import { requirePost, showsMember } from './visibility.js';

// Who reacted to a post, and who looked at a story.

export async function react(context, viewer, postId, kind) {
  await context.transaction(async (context) => {
    const { db, clock } = context;
    const post = await requirePost(context, viewer, postId);
    const now = clock.now();
    // `xmax` is 0 in a row that was inserted rather than updated.
    const { isFirst } = await db.row(sql`
      insert into post_reactions (post_id, member_id, kind, created_at)
      values (${postId}, ${viewer.id}, ${kind}, ${now})
      on conflict (post_id, member_id) do update set kind = excluded.kind
      returning xmax = 0 as is_first`);
    if (!isFirst) return;
    const subject = { subjectType: 'post', subjectId: postId };
    await notify(context, { recipientIds: [post.authorId], actorId: viewer.id, kind: 'reaction', ...subject });
  });
  return readPost(context, viewer, postId);
}

export async function withdrawReaction(context, viewer, postId) {
  await context.transaction(async (context) => {
    await context.db.rows(sql`delete from post_reactions where post_id = ${postId} and member_id = ${viewer.id}`);
    await retract(context, { kind: 'reaction', subjectId: postId, actorId: viewer.id });
  });
  return readPost(context, viewer, postId);
}

async function listMembers({ db, clock }, viewer, table, postId, { cursor, limit }) {
  const rows = await db.rows(sql`
    select entry.*, entry.member_id as id, ${cardOfMember('entry.member_id', clock.now())} as member
    from ${raw(table)} entry ${joinViewer(viewer.id)}
    where entry.post_id = ${postId} and (entry.created_at, entry.member_id) < ${startOf(cursor)}
      and ${showsMember('entry.member_id')}
    order by entry.created_at desc, entry.member_id desc limit ${limit + 1}`);
  return toPage(rows, limit);
}

export async function listReactions(context, viewer, postId, page) {
  await requirePost(context, viewer, postId);
  return listMembers(context, viewer, 'post_reactions', postId, page);
}

async function requireStory(context, viewer, storyId) {
  const story = await requirePost(context, viewer, storyId);
  if (!story.expiresAt) throw notFound();
  return story;
}

export async function markStorySeen(context, viewer, storyId) {
  const story = await requireStory(context, viewer, storyId);
  if (story.authorId !== viewer.id) {
    await context.db.rows(sql`
      insert into story_views (post_id, member_id, created_at)
      values (${storyId}, ${viewer.id}, ${context.clock.now()}) on conflict do nothing`);
  }
  return {};
}

export async function listStoryViewers(context, viewer, storyId, page) {
  const story = await requireStory(context, viewer, storyId);
  if (story.authorId !== viewer.id) throw forbidden('Only its author can see who looked.');
  return listMembers(context, viewer, 'story_views', storyId, page);
}
