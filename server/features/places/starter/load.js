import fs from 'node:fs/promises';

import { parse } from 'csv-parse/sync';

import { sql } from '../../../platform/database/index.js';
import { timeZoneAt } from '../geography.js';

/** `zone` is filled in only beside borders, where the look-up gives the neighbour's. */
export async function readStarterPlaces() {
  const rows = parse(await fs.readFile(new URL('places.tsv', import.meta.url)), { columns: true, delimiter: '\t' });
  return rows.map(({ lat, lng, ...place }) => {
    const point = { lat: Number(lat), lng: Number(lng) };
    return { ...place, ...point, zone: place.zone || timeZoneAt(point) };
  });
}

/** Only on the first run, so that what moderators edit or remove stays that way. */
export const loadStarterDirectory = (context) =>
  context.transaction(async ({ db, clock }) => {
    if (!(await db.row(sql`insert into starter_directory values (true) on conflict do nothing returning loaded`)))
      return;
    await db.rows(sql`
      insert into places (name, type, description, country_code, lat, lng, time_zone, status, created_at)
      select name, type, description, country, lat, lng, zone, 'published', ${clock.now()}
      from json_to_recordset(${JSON.stringify(await readStarterPlaces())})
        as given (name text, type text, description text, country text, lat float8, lng float8, zone text)`);
  });
