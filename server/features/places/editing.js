import { suggestionBody } from '../../../rules/places.js';
import { fieldsOf } from '../../http/errors.js';
import { spend } from '../../platform/allowances.js';
import { sql } from '../../platform/database/index.js';
import { invalid } from '../../platform/errors.js';
import { countryAt, timeZoneAt } from './geography.js';

/** A country that is given wins, because the borders that we look up are simplified. */
function locate({ lat, lng, countryCode }) {
  const country = countryCode ?? countryAt({ lat, lng });
  if (!country) throw invalid({ countryCode: 'This point lies in no country. Check it, or choose the country.' });
  return { countryCode: country, timeZone: timeZoneAt({ lat, lng }) };
}

async function publishPlace({ db, clock }, body) {
  const { name, type, description = '', lat, lng, confirmed = true } = body;
  const { countryCode, timeZone } = locate(body);
  const { id } = await db.row(sql`
    insert into places (name, type, description, lat, lng, country_code, time_zone, confirmed, status, created_at)
    values (${name}, ${type}, ${description}, ${lat}, ${lng}, ${countryCode}, ${timeZone}, ${confirmed}, 'published',
      ${clock.now()})
    returning id`);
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
    ? publishPlace(context, body)
    : suggestPlace(context, viewer, body);
