import { suggestionBody, UNKNOWN_ZONE } from '../../../rules/places.js';
import { fieldsOf } from '../../http/errors.js';
import { spend } from '../../platform/allowances.js';
import { sql } from '../../platform/database/index.js';
import { found, invalid } from '../../platform/errors.js';
import { audit } from '../moderation/audit.js';
import { lockTarget } from '../moderation/targets.js';
import { countryAt, timeZoneAfterMove } from './geography.js';

/** A country or zone that is given wins, because the borders that we look up are simplified. */
function locate({ lat, lng, countryCode, timeZone }, before) {
  const country = countryCode ?? countryAt({ lat, lng });
  if (!country) throw invalid({ countryCode: 'This point lies in no country. Check it, or choose the country.' });
  return { countryCode: country, timeZone: timeZone ?? timeZoneAfterMove(before, { lat, lng }) };
}

/** The database reads plans by their place's zone, so it must know the name too. */
async function requireKnownZone({ db }, { timeZone }) {
  if (!timeZone || (await db.row(sql`select name from pg_timezone_names where name = ${timeZone}`))) return;
  throw invalid({ timeZone: UNKNOWN_ZONE });
}

async function publishPlace(context, moderator, body) {
  const { db, clock } = context;
  const { name, type, description = '', lat, lng, confirmed = true } = body;
  await requireKnownZone(context, body);
  const { countryCode, timeZone } = locate(body);
  const { id } = await db.row(sql`
    insert into places (name, type, description, lat, lng, country_code, time_zone, confirmed, status, created_at)
    values (${name}, ${type}, ${description}, ${lat}, ${lng}, ${countryCode}, ${timeZone}, ${confirmed}, 'published',
      ${clock.now()})
    returning id`);
  await audit(context, moderator.id, 'place_created', { subjectId: id });
  return id;
}

async function suggestPlace(context, viewer, body) {
  if (body.lat !== undefined) throw invalid({ lat: 'Describe the way in words. A moderator sets the point.' });
  const { data, error } = suggestionBody.safeParse(body);
  if (error) throw invalid(fieldsOf(error.issues));
  await spend(context, 'placeSuggestions', viewer.id);
  const { id } = await context.db.row(sql`
    insert into places (name, type, description, country_code, suggested_by, status, created_at)
    values (${data.name}, ${data.type}, ${data.description}, ${data.countryCode}, ${viewer.id}, 'pending',
      ${context.clock.now()})
    returning id`);
  return id;
}

export const addPlace = (context, viewer, body) =>
  viewer.role === 'moderator' && body.lat !== undefined
    ? context.transaction((context) => publishPlace(context, viewer, body))
    : suggestPlace(context, viewer, body);

export function editPlace(context, moderator, placeId, changes) {
  return context.transaction(async (context) => {
    const { db } = context;
    const place = found(
      await db.row(sql`select * from places where id = ${placeId} and status <> 'removed' for no key update`),
    );
    await requireKnownZone(context, changes);
    const moved = changes.lat !== undefined && (changes.lat !== place.lat || changes.lng !== place.lng);
    const next = { ...place, ...changes, ...(moved && locate(changes, place)) };
    await db.rows(sql`
      update places set name = ${next.name}, type = ${next.type}, description = ${next.description}, lat = ${next.lat},
        lng = ${next.lng}, country_code = ${next.countryCode}, time_zone = ${next.timeZone}, confirmed = ${next.confirmed}
      where id = ${placeId}`);
    await audit(context, moderator.id, 'place_edited', { subjectId: placeId });
  });
}

const setStatus = ({ db }, placeId, status, earlier) =>
  db.row(sql`update places set status = ${status} where id = ${placeId} and status = any (${earlier}) returning id`);

/** Deciding a report never brings back a place that a moderator removed. */
export const withholdPlace = (context, placeId, withheld) =>
  setStatus(context, placeId, withheld ? 'withheld' : 'published', ['published', 'withheld']);

export const removePlace = (context, moderator, placeId) =>
  context.transaction(async (context) => {
    found(await setStatus(context, placeId, 'removed', ['published', 'withheld', 'removed']));
    await audit(context, moderator.id, 'place_removed', { subjectId: placeId });
  });

/** A place that a report also withholds stays hidden until that report lets it go. */
export const restorePlace = (context, moderator, placeId) =>
  context.transaction(async (context) => {
    await lockTarget(context, placeId);
    const withheld = await context.db.row(
      sql`select id from report_cases where target_id = ${placeId} and withholds limit 1`,
    );
    found(await setStatus(context, placeId, withheld ? 'withheld' : 'published', ['removed']));
    await audit(context, moderator.id, 'place_restored', { subjectId: placeId });
  });
