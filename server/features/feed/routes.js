import { z } from 'zod';

import { FEED_SCOPES, REACTIONS } from '../../../rules/feed.js';
import { id, idParams, pageOf, pageQuery } from '../../../rules/fields.js';
import { commentBody, heldPostsQuery, postBody, postPatch, reactionBody } from '../../../rules/posts.js';
import { memberSchema } from '../members/card.js';
import { listReactions, listStoryViewers, markStorySeen, react, withdrawReaction } from './audience.js';
import { postSchema } from './card.js';
import { addComment, commentSchema, listComments, removeComment } from './comments.js';
import { createPost, deletePost, editPost } from './posts.js';
import { findVisibleIds, readFeed, readMemberPosts, readPost, readStories } from './timelines.js';

const scopedQuery = pageQuery.extend({ scope: z.enum(FEED_SCOPES).default('everyone') });
const storySchema = postSchema.extend({
  seen: z.boolean(),
  viewCount: z.number().nullable().describe('Only for its author'),
});
const lookSchema = z.object({ id: z.string(), member: memberSchema, createdAt: z.iso.datetime() });
const reactionSchema = lookSchema.extend({ kind: z.enum(REACTIONS) });
const nothing = z.object({});

const schemaOf = (summary, answer, input) => ({ schema: { summary, response: { 200: answer }, ...input } });
const byId = (summary, answer, input) => schemaOf(summary, answer, { params: idParams, ...input });
const listById = (summary, item) => byId(summary, pageOf(item), { querystring: pageQuery });

function postRoutes(app, context) {
  app.get('/feed', schemaOf('Posts, newest first', pageOf(postSchema), { querystring: scopedQuery }), (request) =>
    readFeed(context, request.viewer, request.query),
  );
  app.get(
    '/feed/visible',
    schemaOf('Which of these posts you can still open', z.object({ ids: z.array(z.string()) }), {
      querystring: heldPostsQuery,
    }),
    ({ viewer, query }) => findVisibleIds(context, viewer, query.ids),
  );
  app.get('/members/:id/posts', listById('A member’s posts', postSchema), ({ viewer, params, query }) =>
    readMemberPosts(context, viewer, params.id, query),
  );
  app.post(
    '/posts',
    { config: { allowance: 'posts' }, ...schemaOf('Share a post, story or repost', postSchema, { body: postBody }) },
    ({ viewer, body }) => createPost(context, viewer, body),
  );
  app.get('/posts/:id', byId('A post or story', postSchema), ({ viewer, params }) =>
    readPost(context, viewer, params.id),
  );
  app.patch('/posts/:id', byId('Edit your post', postSchema, { body: postPatch }), ({ viewer, params, body }) =>
    editPost(context, viewer, params.id, body),
  );
  app.delete('/posts/:id', byId('Delete your post or story', nothing), ({ viewer, params }) =>
    deletePost(context, viewer, params.id),
  );
}

function reactionRoutes(app, context) {
  app.put(
    '/posts/:id/reaction',
    byId('React, or change your reaction', postSchema, { body: reactionBody }),
    ({ viewer, params, body }) => react(context, viewer, params.id, body.kind),
  );
  app.delete('/posts/:id/reaction', byId('Take back your reaction', postSchema), ({ viewer, params }) =>
    withdrawReaction(context, viewer, params.id),
  );
  app.get('/posts/:id/reactions', listById('Who reacted', reactionSchema), ({ viewer, params, query }) =>
    listReactions(context, viewer, params.id, query),
  );
}

function commentRoutes(app, context) {
  app.get(
    '/posts/:id/comments',
    listById('Comments, oldest first, each followed by its replies', commentSchema),
    ({ viewer, params, query }) => listComments(context, viewer, params.id, query),
  );
  app.post(
    '/posts/:id/comments',
    { config: { allowance: 'postComments' }, ...byId('Comment or reply', commentSchema, { body: commentBody }) },
    ({ viewer, params, body }) => addComment(context, viewer, params.id, body),
  );
  app.delete(
    '/posts/:id/comments/:commentId',
    schemaOf('Remove your comment, or one on your post', nothing, { params: idParams.extend({ commentId: id }) }),
    ({ viewer, params }) => removeComment(context, viewer, params.id, params.commentId),
  );
}

function storyRoutes(app, context) {
  app.get(
    '/stories',
    schemaOf('Stories of the last 24 hours, newest first', pageOf(storySchema), { querystring: scopedQuery }),
    ({ viewer, query }) => readStories(context, viewer, query),
  );
  app.put('/stories/:id/view', byId('Mark a story as seen', nothing), ({ viewer, params }) =>
    markStorySeen(context, viewer, params.id),
  );
  app.get('/stories/:id/viewers', listById('Who looked at your story', lookSchema), ({ viewer, params, query }) =>
    listStoryViewers(context, viewer, params.id, query),
  );
}

export function routes(app, context) {
  for (const register of [postRoutes, reactionRoutes, commentRoutes, storyRoutes]) register(app, context);
}
