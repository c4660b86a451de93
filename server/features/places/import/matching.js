import { randomUUID } from 'node:crypto';

import { distanceKm } from '../../../../rules/distance.js';
import { sql } from '../../../platform/database/index.js';
import { spotOf } from './rows.js';

const COMPARED = ['name', 'type', 'description', 'lat', 'lng', 'country', 'credit'];
const SAME_PLACE_KM = 5;

/** Gives a function that says what a place from the file is: `{id, outcome}`, or a `{problem}`. */
export async function createMatcher({ db }, keysInFile) {
  const known = await db.rows(sql`
    select id, import_key as key, name, type, description, lat, lng, country_code as country, credit, confirmed, status
    from places where import_key is not null`);
  const byKey = new Map(known.map((place) => [place.key, place]));
  // These are found again by name and point, after the file was renamed or gained ids.
  const strays = new Map();
  for (const place of known.filter(({ key }) => !keysInFile.has(key))) {
    strays.set(spotOf(place), [...(strays.get(spotOf(place)) ?? []), place]);
  }
  const seenAt = new Map();

  return function match(place, where) {
    if (seenAt.has(place.key)) return { problem: `the same place as ${seenAt.get(place.key)}` };
    seenAt.set(place.key, where);

    const earlier = byKey.get(place.key) ?? strays.get(spotOf(place))?.shift();
    if (!earlier) return { id: randomUUID(), outcome: 'added' };
    if (earlier.name !== place.name && distanceKm(earlier, place) > SAME_PLACE_KM) {
      return { problem: `its id belongs to ${earlier.name}. If this is another list, pass --source.` };
    }
    const curated = earlier.confirmed || earlier.status === 'removed';
    const same = COMPARED.every((field) => (place[field] ?? earlier[field]) === earlier[field]);
    return { id: earlier.id, outcome: curated || same ? 'unchanged' : 'updated' };
  };
}

export const savePlaces = ({ db, clock }, places) =>
  db.rows(sql`
    insert into places (id, import_key, name, type, description, lat, lng, country_code, time_zone, credit, status, created_at)
    select id, key, name, type, description, lat, lng, country, zone, credit, 'published', ${clock.now()}
    from json_to_recordset(${JSON.stringify(places)}) as given (
      id uuid, key text, name text, type text, description text, lat float8, lng float8, country text, zone text, credit text)
    on conflict (id) do update set import_key = excluded.import_key, name = excluded.name, type = excluded.type,
      description = excluded.description, lat = excluded.lat, lng = excluded.lng, country_code = excluded.country_code,
      time_zone = excluded.time_zone, credit = coalesce(excluded.credit, places.credit)`);
