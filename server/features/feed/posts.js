import { addHours } from 'date-fns/addHours';

import { EMPTY_POST, hasContent, mediaFits, PHOTOS_MAX, STORY_HOURS } from '../../../rules/posts.js';
import { sql } from '../../platform/database/index.js';
import { forbidden, found, invalid } from '../../platform/errors.js';
import { attachMedia, eraseMediaOf } from '../media/attachments.js';
import { joinViewer } from '../members/visibility.js';
import { notify, retract } from '../notifications/notify.js';
import { sharedPlanCard } from '../plans/card.js';
import { keptUntil } from './retention.js';
import { readPost } from './timelines.js';
import { requirePost } from './visibility.js';

async function checkPlace({ db }, placeId) {
  const place = await db.row(sql`select id from places where id = ${placeId} and status = 'published'`);
  if (!place) throw invalid({ placeId: 'This place is no longer listed.' });
}

async function checkPlan({ db, clock }, viewer, planId) {
  const { plan } = await db.row(sql`
    select ${sharedPlanCard(sql`shared.id`, clock.now())} as plan
    from (select ${planId}::uuid as id) shared ${joinViewer(viewer.id)}`);
  found(plan);
}

/** Reposting a repost passes on its original. */
async function findOriginal(context, viewer, postId) {
  const post = await requirePost(context, viewer, postId);
  if (post.repostOfId) return findOriginal(context, viewer, post.repostOfId);
  if (post.expiresAt || !post.allowReposts) throw forbidden('This cannot be reposted.');
  return post;
}

async function attachFiles(context, post, { mediaIds, mediaDescriptions }) {
  const attached = await attachMedia(context, {
    ownerId: post.authorId,
    mediaIds,
    descriptions: mediaDescriptions,
    subjectType: post.expiresAt ? 'story' : 'post',
    subjectId: post.id,
    eraseAfter: post.expiresAt && keptUntil(post.expiresAt),
  });
  if (!mediaFits(attached)) throw invalid({ mediaIds: `Add up to ${PHOTOS_MAX} photos, or one video.` });
}

async function insertPost(context, viewer, body) {
  const now = context.clock.now();
  if (body.placeId) await checkPlace(context, body.placeId);
  if (body.planId) await checkPlan(context, viewer, body.planId);
  const original = body.repostOfId && (await findOriginal(context, viewer, body.repostOfId));

  const post = await context.db.row(sql`
    insert into posts (author_id, client_id, text, audience, nudity, allow_comments, allow_reposts, place_id, plan_id,
      repost_of_id, created_at, expires_at, first_hidden_from)
    select id, ${body.clientId}, ${body.text}, ${body.audience}, ${body.nudity}, ${body.allowComments},
      ${body.allowReposts && !body.isStory}, ${body.placeId}, ${body.planId}, ${original?.id}, ${now},
      ${body.isStory ? addHours(now, STORY_HOURS) : null}, hidden_from
    from members where id = ${viewer.id}
    on conflict (author_id, client_id) do nothing
    returning id, author_id, expires_at`);
  if (!post) return null;

  if (body.mediaIds.length > 0) await attachFiles(context, post, body);
  if (original) {
    const subject = { subjectType: 'post', subjectId: post.id };
    await notify(context, { recipientIds: [original.authorId], actorId: viewer.id, kind: 'repost', ...subject });
  }
  return post;
}

export async function createPost(context, viewer, body) {
  const findEarlier = () =>
    context.db.row(sql`select id from posts where author_id = ${viewer.id} and client_id = ${body.clientId}`);
  const post =
    (await findEarlier()) ??
    (await context.transaction((context) => insertPost(context, viewer, body))) ??
    // A retry ran at the same moment, and won.
    (await findEarlier());
  return readPost(context, viewer, post.id);
}

/** Needs no more than authorship, so that a repost can be deleted after its original has gone out of sight. */
async function lockOwnPost(context, viewer, postId) {
  const own = await context.db.row(sql`
    select * from posts
    where id = ${postId} and author_id = ${viewer.id} and deleted_at is null
      and (expires_at is null or expires_at > ${context.clock.now()})
    for no key update`);
  if (own) return own;
  await requirePost(context, viewer, postId);
  throw forbidden('Only its author can change this.');
}

export function editPost(context, viewer, postId, changes) {
  return context.transaction(async (context) => {
    const { db, clock } = context;
    const now = clock.now();
    const before = await lockOwnPost(context, viewer, postId);
    const post = { ...before, ...changes };
    const mediaIds = await db.column(sql`select id from media where subject_id = ${postId} order by position`);
    if (!hasContent({ ...post, mediaIds })) throw invalid({ text: EMPTY_POST });
    if (post.repostOfId && post.placeId) throw invalid({ placeId: 'A repost can add only a note.' });
    if (post.placeId && post.placeId !== before.placeId) await checkPlace(context, post.placeId);

    const reworded = post.text !== before.text;
    const narrowed = before.audience === 'members' && post.audience === 'friends';
    if (reworded) {
      await db.rows(sql`
        insert into post_revisions (post_id, text, written_at, replaced_at)
        values (${postId}, ${before.text}, ${before.editedAt ?? before.createdAt}, ${now})`);
    }
    await db.rows(sql`
      update posts set text = ${post.text}, place_id = ${post.placeId}, audience = ${post.audience},
        nudity = ${post.nudity}, allow_comments = ${post.allowComments},
        allow_reposts = ${post.allowReposts && !post.expiresAt}, edited_at = ${reworded ? now : post.editedAt},
        narrowed_at = ${narrowed ? now : post.narrowedAt}
      where id = ${postId}`);
    await db.rows(sql`
      update media set description = given.description
      from unnest(${mediaIds}::uuid[], ${changes.mediaDescriptions ?? []}::text[]) given (id, description)
      where media.id = given.id and given.description is not null`);
    return readPost(context, viewer, postId);
  });
}

export function deletePost(context, viewer, postId) {
  return context.transaction(async (context) => {
    const now = context.clock.now();
    await lockOwnPost(context, viewer, postId);
    await context.db.rows(sql`update posts set deleted_at = ${now} where id = ${postId}`);
    await eraseMediaOf(context, [postId], keptUntil(now));
    await retract(context, { kind: 'repost', subjectId: postId, actorId: viewer.id });
    return {};
  });
}
