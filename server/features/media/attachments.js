import { z } from 'zod';

import { raw, sql } from '../../platform/database/index.js';
import { invalid } from '../../platform/errors.js';

export const mediaSchema = z.object({
  id: z.string(),
  url: z.string(),
  kind: z.enum(['photo', 'video']),
  width: z.number(),
  height: z.number(),
  durationSec: z.number().nullable(),
  placeholder: z.string().nullable(),
  description: z.string(),
  moderation: z.enum(['pending', 'ok', 'removed']),
});

/** A row of `media`, named by its alias, as a JSON column. */
export const mediaCard = (media) =>
  raw(`json_build_object(
    'id', ${media}.id, 'url', '/media/' || ${media}.id, 'kind', ${media}.kind, 'width', ${media}.width,
    'height', ${media}.height, 'durationSec', ${media}.duration_sec, 'placeholder', ${media}.placeholder,
    'description', ${media}.description, 'moderation', ${media}.moderation)`);

/** Everything attached to a subject, in order, as a JSON column. `subjectId` is a column, such as `post.id`. */
export const mediaOf = (subjectId) => sql`to_json(array(
  select ${mediaCard('attached')} from media attached
  where attached.subject_id = ${raw(subjectId)} and attached.moderation <> 'removed' order by attached.position))`;

/** Gives uploads to a subject, once, and only for their owner. Call it in the transaction that stores the subject. */
export async function attachMedia(
  { db },
  { ownerId, mediaIds, subjectType, subjectId, descriptions = [], kind = null, eraseAfter = null, field = 'mediaIds' },
) {
  const attached = await db.rows(sql`
    update media set subject_type = ${subjectType}, subject_id = ${subjectId}, position = given.position,
      description = coalesce(given.description, ''), erase_after = ${eraseAfter}
    from unnest(${mediaIds}::uuid[], ${descriptions}::text[]) with ordinality given (id, description, position)
    where media.id = given.id and owner_id is not distinct from ${ownerId} and subject_id is null and kind = coalesce(${kind}, kind)
    returning media.id, kind`);
  if (attached.length < mediaIds.length) throw invalid({ [field]: 'This upload cannot be used. Please add it again.' });
  return attached;
}

/** Marks files for the sweep, which erases them after `at` once nothing holds them. */
export const eraseMedia = ({ db, clock }, mediaIds, at = clock.now()) =>
  db.rows(sql`update media set erase_after = least(erase_after, ${at}) where id = any (${mediaIds}::uuid[])`);

export const eraseMediaOf = ({ db, clock }, subjectIds, at = clock.now()) =>
  db.rows(sql`update media set erase_after = least(erase_after, ${at}) where subject_id = any (${subjectIds}::uuid[])`);
