import { empty, raw, sql } from '../../platform/database/index.js';
import { alreadyDecided, invalid } from '../../platform/errors.js';
import { readCursor, toPage } from '../../platform/paging.js';
import { mediaCard } from '../media/attachments.js';
import { audit } from '../moderation/audit.js';
import { pictureIsLive } from './visibility.js';

const waitingOffers = sql`place_pictures picture join media on media.id = picture.media_id
  where picture.status = 'pending' and ${pictureIsLive('media')}`;

const nameOf = (column) =>
  raw(
    `(select json_build_object('id', id, 'displayName', display_name) from members where id = ${column} and status <> 'deleted')`,
  );

/** Suggestions and gallery offers that wait for a moderator. */
export async function pendingPlaceCount({ db }) {
  const { count } = await db.row(sql`
    select (select count(*) from places where status = 'pending') + (select count(*) from ${waitingOffers}) as count`);
  return count;
}

async function oldestFirst({ db }, alias, query, { cursor, limit }) {
  const after = readCursor(cursor);
  const key = raw(`${alias}.created_at, ${alias}.id`);
  const rows = await db.rows(
    sql`${query} ${after ? sql`and (${key}) > (${after[0]}, ${after[1]})` : empty} order by ${key} limit ${limit + 1}`,
  );
  return toPage(rows, limit);
}

export const listSuggestions = (context, page) =>
  oldestFirst(
    context,
    'place',
    sql`select id, name, type, description, country_code, lat, lng, created_at, ${nameOf('place.suggested_by')} as suggested_by
      from places place where status = 'pending'`,
    page,
  );

export const listRemoved = (context, page) =>
  oldestFirst(
    context,
    'place',
    sql`select id, name, type, country_code, created_at from places place where status = 'removed'`,
    page,
  );

export const listOffers = (context, page) =>
  oldestFirst(
    context,
    'picture',
    sql`select picture.id, picture.place_id, picture.created_at, ${mediaCard('media')} as media,
        (select name from places where id = picture.place_id) as place_name, ${nameOf('picture.offered_by')} as offered_by
      from ${waitingOffers}`,
    page,
  );

export function decideSuggestion(context, moderator, placeId, { action, reason }) {
  return context.transaction(async (context) => {
    const { db } = context;
    const place = await db.row(
      sql`select lat, suggested_by from places where id = ${placeId} and status = 'pending' for update`,
    );
    if (!place) throw alreadyDecided();
    const approved = action === 'approve';
    if (approved && place.lat === null) throw invalid({ lat: 'Set the point before approving.' });
    await db.rows(
      approved
        ? sql`update places set status = 'published' where id = ${placeId}`
        : sql`delete from places where id = ${placeId}`,
    );
    await audit(context, moderator.id, approved ? 'place_approved' : 'place_rejected', {
      memberId: place.suggestedBy,
      subjectId: placeId,
      reason,
    });
  });
}

export function decideOffer(context, moderator, offerId, { action, reason }) {
  const status = action === 'approve' ? 'approved' : 'rejected';
  return context.transaction(async (context) => {
    const offer = await context.db.row(sql`
      update place_pictures set status = ${status} where id = ${offerId} and status = 'pending' returning place_id, offered_by`);
    if (!offer) throw alreadyDecided();
    await audit(context, moderator.id, `gallery_${status}`, {
      memberId: offer.offeredBy,
      subjectId: offer.placeId,
      reason,
    });
  });
}
