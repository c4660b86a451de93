import { hash } from 'node:crypto';

import { z } from 'zod';

import { DROP_IN_TIMES } from '../../../rules/dropIns.js';
import { PLACE_TYPES } from '../../../rules/places.js';
import { empty, sql } from '../../platform/database/index.js';
import { found } from '../../platform/errors.js';
import { readCursor, toPage } from '../../platform/paging.js';
import { mediaCard, mediaSchema } from '../media/attachments.js';
import { joinViewer } from '../members/visibility.js';
import { pictureIsShown, placeIsShown, placeOpens } from './visibility.js';

const GALLERY_MAX = 40;

export const placeSchema = z.object({
  id: z.string(),
  name: z.string(),
  type: z.enum(PLACE_TYPES),
  countryCode: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  timeZone: z.string().nullable(),
  description: z.string(),
  status: z.enum(['pending', 'published', 'withheld']),
  confirmed: z.boolean(),
  credit: z.string().nullable(),
  ratingAvg: z.number().nullable(),
  ratingCount: z.number(),
  mediaIds: z.array(z.string()),
  media: z.array(mediaSchema.extend({ credit: z.string().nullable(), mine: z.boolean() })),
  myDropIn: z.object({ when: z.enum(DROP_IN_TIMES), expiresAt: z.string() }).nullable(),
  myRating: z.object({ rating: z.number(), text: z.string() }).nullable(),
});

const gallery = sql`place_pictures picture join media on media.id = picture.media_id
  where picture.place_id = place.id and ${pictureIsShown('media')}`;

async function selectPlaces({ db, clock }, viewer, choice) {
  const rows = await db.rows(sql`
    select place.*,
      array(
        select ${mediaCard('media')}::jsonb
          || jsonb_build_object('credit', picture.credit, 'mine', picture.offered_by = viewer.id is true)
        from ${gallery} order by picture.created_at desc, picture.id limit ${GALLERY_MAX}) as media,
      (select json_build_object('when', timing, 'expiresAt', expires_at) from drop_ins
        where member_id = viewer.id and place_id = place.id and expires_at > ${clock.now()}) as my_drop_in,
      (select json_build_object('rating', rating, 'text', text) from place_comments
        where place_id = place.id and author_id = viewer.id and rating is not null and deleted_at is null) as my_rating
    from places place ${joinViewer(viewer.id)}
    where ${choice}`);
  return rows.map((place) => ({
    ...place,
    mediaIds: place.media.map(({ id }) => id),
    myDropIn: place.myDropIn && { ...place.myDropIn, expiresAt: new Date(place.myDropIn.expiresAt) },
  }));
}

/** A suggestion shows only to moderators and to the member who made it. */
export async function readPlace(context, viewer, placeId) {
  const [place] = await selectPlaces(
    context,
    viewer,
    sql`place.id = ${placeId} and (${placeOpens('place')} or (place.status = 'pending' and place.suggested_by = viewer.id))`,
  );
  return found(place);
}

/** For a report: the place's words, and the gallery as the reporter sees it. */
export const placeEvidence = ({ db }, reporter, placeId) =>
  db.row(sql`
    select null as author_id, place.name || E'\\n' || place.description as text, '[]'::json as surrounding,
      array(select media.id from ${gallery} order by picture.created_at desc, picture.id limit ${GALLERY_MAX}) as media_ids
    from places place ${joinViewer(reporter.id)} where place.id = ${placeId} and place.status <> 'pending'`);

export async function listPlaces(context, viewer, { country, cursor, limit }) {
  const after = readCursor(cursor);
  const rows = await selectPlaces(
    context,
    viewer,
    sql`${placeIsShown('place')}
      ${country ? sql`and place.country_code = ${country}` : empty}
      ${after ? sql`and (place.created_at, place.id) < (${after[0]}, ${after[1]})` : empty}
      order by place.created_at desc, place.id desc limit ${limit + 1}`,
  );
  return toPage(rows, limit);
}

const INDEX_FIELDS = {
  id: z.string(),
  name: z.string(),
  type: z.string(),
  countryCode: z.string(),
  lat: z.number(),
  lng: z.number(),
  timeZone: z.string(),
  ratingAvg: z.number().nullable(),
  coverUrl: z.string().nullable(),
  coverKind: z.string().nullable(),
};
const eachField = (make) => Object.fromEntries(Object.keys(INDEX_FIELDS).map((field) => [field, make(field)]));

export const indexSchema = z.object({
  version: z.string(),
  columns: z.object(eachField((field) => z.array(INDEX_FIELDS[field]))).nullable(),
});

// A gallery is sorted first, so that its pictures are checked only until one may be shown.
const covers = (viewer) => sql`
  select gallery.place_id, '/media/' || cover.id as url, cover.kind
  from (select distinct place_id from place_pictures) gallery ${joinViewer(viewer.id)}, lateral (
    select * from (
      select media.*, picture.status, picture.offered_by, picture.place_id
      from place_pictures picture join media on media.id = picture.media_id where picture.place_id = gallery.place_id
      order by media.kind = 'video' desc, picture.created_at desc, picture.id offset 0) picture
    where ${pictureIsShown('picture')} limit 1) cover`;

/**
 * All that the cards show of every place, so that the app can sort by distance without asking for the nearest.
 * Those with a picture come first, and random ids mix the rest. `columns` is null if the caller has this version.
 */
export async function readIndex({ db }, viewer, knownVersion) {
  const rows = await db.rows(sql`
    select place.id, name, type, country_code, round(lat::numeric, 5) as lat, round(lng::numeric, 5) as lng, time_zone,
      round(rating_avg::numeric, 1) as rating_avg, cover.url as cover_url, cover.kind as cover_kind
    from places place ${joinViewer(viewer.id)} left join (${covers(viewer)}) cover on cover.place_id = place.id
    where ${placeIsShown('place')}
    order by cover.url is null, place.id`);
  const columns = eachField((field) => rows.map((row) => row[field]));
  const version = hash('sha1', JSON.stringify(columns));
  return { version, columns: version === knownVersion ? null : columns };
}
