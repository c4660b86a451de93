import { sql } from '../../platform/database/index.js';
import { found, invalid } from '../../platform/errors.js';
import { attachMedia, eraseMedia } from '../media/attachments.js';
import { audit } from '../moderation/audit.js';
import { isOfOpenPost, requirePlace } from './visibility.js';

/** Publishes an upload at once. It then belongs to the place, and outlives the account that added it. */
export function addToGallery(context, { placeId, mediaId, ownerId, credit = null, checksum = null }) {
  return context.transaction(async (context) => {
    const { db, clock } = context;
    await attachMedia(context, {
      ownerId,
      mediaIds: [mediaId],
      subjectType: 'place',
      subjectId: placeId,
      field: 'mediaId',
    });
    await db.rows(sql`update media set owner_id = null, moderation = 'ok' where id = ${mediaId}`);
    await db.rows(sql`
      insert into place_pictures (place_id, media_id, status, credit, checksum, created_at)
      values (${placeId}, ${mediaId}, 'approved', ${credit}, ${checksum}, ${clock.now()})`);
  });
}

/** A moderator's fresh upload joins the gallery; a picture from one's own tagged post is offered for review. */
export async function submitPicture(context, viewer, placeId, { mediaId, credit }) {
  const { db, clock } = context;
  await requirePlace(context, viewer, placeId);
  const own = await db.row(sql`
    select subject_id is null as fresh, ${isOfOpenPost('media', sql`${placeId}::uuid`)} as offerable
    from media where id = ${mediaId} and owner_id = ${viewer.id}`);

  if (own?.fresh && viewer.role === 'moderator') {
    await context.transaction(async (context) => {
      await addToGallery(context, { placeId, mediaId, ownerId: viewer.id, credit });
      await audit(context, viewer.id, 'gallery_added', { subjectId: placeId });
    });
    return { status: 'approved' };
  }
  if (!own?.offerable) {
    throw invalid({
      mediaId: 'Offer a picture from your own post that is tagged here, is for all members and shows no nudity.',
    });
  }
  return db.row(sql`
    insert into place_pictures (place_id, media_id, offered_by, status, created_at)
    values (${placeId}, ${mediaId}, ${viewer.id}, 'pending', ${clock.now()})
    on conflict (media_id) do update set place_id = excluded.place_id,
      status = case when place_pictures.place_id = excluded.place_id then place_pictures.status else 'pending' end
    returning status`);
}

export function removePicture(context, viewer, placeId, mediaId) {
  return context.transaction(async (context) => {
    const { offeredBy } = found(
      await context.db.row(sql`
        delete from place_pictures where place_id = ${placeId} and media_id = ${mediaId}
          and (offered_by = ${viewer.id} or ${viewer.role === 'moderator'})
        returning offered_by`),
    );
    if (!offeredBy) await eraseMedia(context, [mediaId]);
    if (offeredBy !== viewer.id) await audit(context, viewer.id, 'gallery_removed', { subjectId: placeId });
  });
}
