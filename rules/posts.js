import { z } from 'zod';

import { HELD_POSTS_PER_CHECK, REACTIONS } from './feed.js';
import { clientId, id } from './fields.js';
import { text } from './text.js';

export const POST_MAX = 2000;
const COMMENT_MAX = 1000;
export const DESCRIPTION_MAX = 300;
export const PHOTOS_MAX = 10;
export const STORY_HOURS = 24;
export const AUDIENCES = ['members', 'friends'];

export const EMPTY_POST = 'Write something, or add a photo.';

/** Up to ten photos, or one video on its own. */
export const mediaFits = (media) => media.length <= (media.some(({ kind }) => kind === 'video') ? 1 : PHOTOS_MAX);

export const hasContent = ({ text, mediaIds, planId, repostOfId }) =>
  Boolean(text || mediaIds.length > 0 || planId || repostOfId);

const postText = text({ max: POST_MAX });
const audience = z.enum(AUDIENCES);
const mediaDescriptions = z.array(text({ max: DESCRIPTION_MAX })).max(PHOTOS_MAX);

export const postBody = z
  .strictObject({
    clientId,
    text: postText.default(''),
    mediaIds: z.array(id).max(PHOTOS_MAX, `Add at most ${PHOTOS_MAX} photos.`).default([]),
    mediaDescriptions: mediaDescriptions.default([]),
    placeId: id.nullish(),
    planId: id.nullish(),
    repostOfId: id.nullish(),
    isStory: z.boolean().default(false),
    audience: audience.default('members'),
    nudity: z.boolean().default(false),
    allowComments: z.boolean().default(true),
    allowReposts: z.boolean().default(true),
  })
  .refine(hasContent, { path: ['text'], error: EMPTY_POST })
  .refine((post) => !post.repostOfId || !(post.mediaIds.length > 0 || post.placeId || post.planId || post.isStory), {
    path: ['repostOfId'],
    error: 'A repost can add only a note.',
  });

export const postPatch = z
  .strictObject({
    text: postText,
    mediaDescriptions,
    placeId: id.nullable(),
    audience,
    nudity: z.boolean(),
    allowComments: z.boolean(),
    allowReposts: z.boolean(),
  })
  .partial();

export const reactionBody = z.strictObject({ kind: z.enum(REACTIONS) });

export const commentText = text({ min: 1, max: COMMENT_MAX });

export const commentBody = z.strictObject({ clientId, text: commentText, parentId: id.nullish() });

export const heldPostsQuery = z.object({
  ids: z
    .string()
    .describe('Post ids, separated by commas')
    .transform((list) => list.split(','))
    .pipe(z.array(id).max(HELD_POSTS_PER_CHECK)),
});
