import { z } from 'zod';

import { empty, sql } from '../../platform/database/index.js';
import { forbidden, found } from '../../platform/errors.js';
import { readCursor, timeAndId, toPage } from '../../platform/paging.js';
import { memberSchema } from '../members/card.js';
import { joinViewer } from '../members/visibility.js';
import { notify, retract } from '../notifications/notify.js';
import { cardOfMember } from './card.js';
import { canReadComment, commentIsVisible, requirePost } from './visibility.js';

export const commentSchema = z.object({
  id: z.string(),
  postId: z.string(),
  parentId: z.string().nullable(),
  userId: z.string(),
  author: memberSchema,
  text: z.string(),
  createdAt: z.iso.datetime(),
});

const READING_ORDER = sql`comment.thread_at, comment.thread_id, comment.created_at, comment.id`;
const readingKey = z.tuple([timeAndId, timeAndId]);

const selectComments = ({ clock }, viewer, postId) => sql`
  select comment.id, comment.post_id, comment.parent_id, comment.author_id as user_id, comment.text,
    comment.created_at, comment.thread_at, comment.thread_id,
    ${cardOfMember('comment.author_id', clock.now())} as author
  from post_comments comment ${joinViewer(viewer.id)}
  where comment.post_id = ${postId} and ${canReadComment()}`;

/** Oldest first, each comment followed by its replies. */
export async function listComments(context, viewer, postId, { cursor, limit }) {
  await requirePost(context, viewer, postId);
  const key = readCursor(cursor, readingKey)?.flat();
  const after = key ? sql`and (${READING_ORDER}) > (${key[0]}, ${key[1]}, ${key[2]}, ${key[3]})` : empty;
  const rows = await context.db.rows(
    sql`${selectComments(context, viewer, postId)} ${after} order by ${READING_ORDER} limit ${limit + 1}`,
  );
  return toPage(rows, limit, ({ threadAt, threadId, createdAt, id }) => [
    [threadAt, threadId],
    [createdAt, id],
  ]);
}

const requireComment = async (context, viewer, postId, condition) =>
  found(await context.db.row(sql`${selectComments(context, viewer, postId)} and ${condition}`));

async function insertComment(context, viewer, post, { clientId, text, parentId }) {
  if (!post.allowComments) throw forbidden('Comments are off for this post.');
  // Replies go one level deep: an answer to a reply joins the same thread.
  const answered = parentId && (await requireComment(context, viewer, post.id, sql`comment.id = ${parentId}`));
  // A reply must sort after its parent even if another process's clock runs ahead.
  const createdAt = new Date(Math.max(context.clock.now(), answered ? answered.createdAt.getTime() + 1 : 0));
  const comment = await context.db.row(sql`
    insert into post_comments (post_id, author_id, client_id, parent_id, thread_at, text, created_at, first_hidden_from)
    select ${post.id}, id, ${clientId}, ${answered?.threadId}, ${answered?.threadAt ?? createdAt}, ${text},
      ${createdAt}, hidden_from
    from members where id = ${viewer.id}
    on conflict (author_id, client_id) do nothing returning id`);
  if (!comment) return;

  const about = { actorId: viewer.id, subjectType: 'comment', subjectId: comment.id, detail: { postId: post.id } };
  if (answered) await notify(context, { recipientIds: [answered.userId], kind: 'reply', ...about });
  if (answered?.userId !== post.authorId) {
    await notify(context, { recipientIds: [post.authorId], kind: 'comment', ...about });
  }
}

export function addComment(context, viewer, postId, body) {
  return context.transaction(async (context) => {
    const post = await requirePost(context, viewer, postId);
    const isThisOne = sql`comment.author_id = ${viewer.id} and comment.client_id = ${body.clientId}`;
    const earlier = await context.db.row(sql`select comment.id from post_comments comment where ${isThisOne}`);
    if (!earlier) await insertComment(context, viewer, post, body);
    return requireComment(context, viewer, postId, isThisOne);
  });
}

/** One's own comment can always be taken back, even from a post that has gone out of sight. */
export function removeComment(context, viewer, postId, commentId) {
  return context.transaction(async (context) => {
    const { db, clock } = context;
    const now = clock.now();
    const { authorId, hostId } = found(
      await db.row(sql`
        select target.author_id, host.author_id as host_id
        from post_comments target join posts host on host.id = target.post_id ${joinViewer(viewer.id)}
        where target.id = ${commentId} and target.post_id = ${postId} and target.deleted_at is null
          and (target.author_id = viewer.id or ${commentIsVisible(sql`target.id`, now)})`),
    );
    if (![authorId, hostId].includes(viewer.id)) throw forbidden('Only its author, or the post’s, can remove this.');
    await db.rows(sql`update post_comments set deleted_at = ${now} where id = ${commentId}`);
    for (const kind of ['comment', 'reply']) await retract(context, { kind, subjectId: commentId, actorId: authorId });
    return {};
  });
}
