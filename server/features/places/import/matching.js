import { randomUUID } from 'node:crypto';

import { distanceKm } from '../../../../rules/distance.js';
import { sql } from '../../../platform/database/index.js';
import { timeZoneAfterMove } from '../geography.js';
import { fold } from './options.js';
import { spotOf } from './rows.js';

const COMPARED = ['name', 'type', 'description', 'lat', 'lng', 'country', 'credit'];
const SAME_PLACE_KM = 5;

const wordsOf = (name) =>
  fold(name)
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);
const holds = (words, others) => others.length > 0 && others.every((word) => words.includes(word));

/** Close by, with the same name or, for one type of place, a longer form of it: "Es Trenc" and "Playa de Es Trenc". */
function isNamesake(one, other) {
  if (distanceKm(one, other) > SAME_PLACE_KM) return false;
  const [words, others] = [wordsOf(one.name), wordsOf(other.name)];
  const fits = [holds(words, others), holds(others, words)];
  return fits.every(Boolean) || (fits.some(Boolean) && one.type === other.type);
}

/** Takes out of `places` the one that is also `place`, so that it is matched only once. */
function takeNamesake(places, place) {
  const index = places.findIndex((other) => other.country === place.country && isNamesake(other, place));
  return index < 0 ? undefined : places.splice(index, 1)[0];
}

/** Gives a function that says what a place from the file is: `{id, outcome, zone}`, or a `{problem}`. */
export async function createMatcher({ db }, keysInFile) {
  const known = await db.rows(sql`
    select id, import_key as key, name, type, description, lat, lng, country_code as country, time_zone, credit,
      confirmed, status
    from places where status <> 'pending'`);
  // The starter directory's places, and those that moderators added.
  const unimported = known.filter(({ key }) => !key);
  const byKey = new Map(known.map((place) => [place.key, place]));
  // These are found again by name and point, after the file was renamed or gained ids.
  const strays = new Map();
  for (const place of known.filter(({ key }) => key && !keysInFile.has(key))) {
    strays.set(spotOf(place), [...(strays.get(spotOf(place)) ?? []), place]);
  }
  const seenAt = new Map();

  return function match(place, where) {
    if (seenAt.has(place.key)) return { problem: `the same place as ${seenAt.get(place.key)}` };
    seenAt.set(place.key, where);

    const earlier = byKey.get(place.key) ?? strays.get(spotOf(place))?.shift() ?? takeNamesake(unimported, place);
    if (!earlier) return { id: randomUUID(), outcome: 'added', zone: place.zone };
    if (earlier.name !== place.name && distanceKm(earlier, place) > SAME_PLACE_KM) {
      return { problem: `its id belongs to ${earlier.name}. If this is another list, pass --source.` };
    }
    const curated = earlier.confirmed || earlier.status !== 'published';
    const same = COMPARED.every((field) => [undefined, '', earlier[field]].includes(place[field]));
    return {
      id: earlier.id,
      outcome: curated || same ? 'unchanged' : 'updated',
      zone: timeZoneAfterMove(earlier, place),
    };
  };
}

export const savePlaces = ({ db, clock }, places) =>
  db.rows(sql`
    insert into places (id, import_key, name, type, description, lat, lng, country_code, time_zone, credit, status, created_at)
    select id, key, name, type, description, lat, lng, country, zone, credit, 'published', ${clock.now()}
    from json_to_recordset(${JSON.stringify(places)}) as given (
      id uuid, key text, name text, type text, description text, lat float8, lng float8, country text, zone text, credit text)
    on conflict (id) do update set import_key = excluded.import_key, name = excluded.name, type = excluded.type,
      description = coalesce(nullif(excluded.description, ''), places.description), lat = excluded.lat, lng = excluded.lng,
      country_code = excluded.country_code, time_zone = excluded.time_zone, credit = coalesce(excluded.credit, places.credit)`);
