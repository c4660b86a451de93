import { z } from 'zod';

import { REACTIONS } from '../../../rules/feed.js';
import { AUDIENCES } from '../../../rules/posts.js';
import { empty, raw, sql } from '../../platform/database/index.js';
import { mediaOf, mediaSchema } from '../media/attachments.js';
import { memberCard, memberSchema } from '../members/card.js';
import { joinViewer } from '../members/visibility.js';
import { sharedPlanCard, sharedPlanSchema } from '../plans/card.js';
import { canReadComment, showsMember } from './visibility.js';

const contentSchema = z.object({
  id: z.string(),
  authorId: z.string(),
  author: memberSchema,
  text: z.string(),
  audience: z.enum(AUDIENCES),
  nudity: z.boolean(),
  mediaIds: z.array(z.string()),
  media: z.array(mediaSchema),
  placeId: z.string().nullable(),
  place: z.object({ id: z.string(), name: z.string() }).nullable(),
  planId: z.string().nullable(),
  plan: sharedPlanSchema,
  createdAt: z.iso.datetime(),
  editedAt: z.iso.datetime().nullable(),
});

export const postSchema = contentSchema.extend({
  clientId: z.string().nullable().describe('Only for its author'),
  isStory: z.boolean(),
  expiresAt: z.iso.datetime().nullable(),
  repostOfId: z.string().nullable(),
  repostOf: contentSchema.nullable(),
  allowComments: z.boolean(),
  allowReposts: z.boolean(),
  reactions: z.array(z.object({ kind: z.enum(REACTIONS), count: z.number() })),
  reactionCount: z.number(),
  myReaction: z.enum(REACTIONS).nullable(),
  commentCount: z.number(),
});

export const cardOfMember = (column, now) =>
  sql`(select ${memberCard('person', now)} from members person where person.id = ${raw(column)})`;

// One count for each kind, which needs no sort as `group by` would.
const reactionTally = sql`
  select json_build_array(${raw(REACTIONS.map((kind) => `count(*) filter (where kind = '${kind}')`).join())}) as reaction_counts,
    min(kind) filter (where member_id = viewer.id) as my_reaction
  from post_reactions reaction where reaction.post_id = post.id and ${showsMember('reaction.member_id')}`;

/**
 * Selects what `toPost` needs from `source`, rows of `posts` that the viewer can open.
 * A repost has no attachments of its own, so they are looked up once, for whichever of the two holds them.
 */
export const selectPosts = (viewer, now, source, moreColumns = empty) => sql`
  select post.id, post.author_id, post.text, post.audience, post.nudity, post.allow_comments, post.allow_reposts,
    post.created_at, post.edited_at, post.expires_at, post.repost_of_id,
    case when post.author_id = viewer.id then post.client_id end as client_id,
    ${cardOfMember('post.author_id', now)} as author,
    tally.*,
    (select count(*) from post_comments comment where comment.post_id = post.id and ${canReadComment()})
      as comment_count,
    case when original.id is not null then json_build_object(
      'id', original.id, 'authorId', original.author_id, 'author', ${cardOfMember('original.author_id', now)},
      'text', original.text, 'audience', original.audience, 'nudity', original.nudity,
      'createdAt', original.created_at, 'editedAt', original.edited_at) end as original,
    ${mediaOf('holder.id')} as media,
    (select json_build_object('id', id, 'name', name) from places
      where id = holder.place_id and status = 'published') as place,
    holder.plan_id,
    case when holder.plan_id is not null then ${sharedPlanCard(raw('holder.plan_id'), now)} end as plan
    ${moreColumns}
  from (${source}) post
  left join lateral (select * from posts where id = post.repost_of_id offset 0) original on true
  cross join lateral (
    select coalesce(original.id, post.id) as id, coalesce(original.place_id, post.place_id) as place_id,
      coalesce(original.plan_id, post.plan_id) as plan_id) holder
  ${joinViewer(viewer.id)} cross join lateral (${reactionTally}) tally`;

const NO_ATTACHMENTS = { media: [], place: null, plan: null, planId: null };

function attach(content, { media, place, plan, planId }) {
  content.media = media;
  content.mediaIds = media.map(({ id }) => id);
  content.place = place;
  content.placeId = place?.id ?? null;
  content.plan = plan;
  content.planId = planId;
  return content;
}

/** Completes a row in place: a page of them is the server's most frequent answer. */
export function toPost(row) {
  const { original } = row;
  row.isStory = row.expiresAt !== null;
  row.reactions = REACTIONS.map((kind, index) => ({ kind, count: row.reactionCounts[index] }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count);
  row.reactionCount = row.reactions.reduce((total, { count }) => total + count, 0);
  row.repostOf = original && attach(original, row);
  if (!original) return attach(row, row);

  original.createdAt = new Date(original.createdAt);
  original.editedAt &&= new Date(original.editedAt);
  return attach(row, NO_ATTACHMENTS);
}
