import { z } from 'zod';

import { PLACE_TYPES, placeFields, readDegrees } from '../../../../rules/places.js';
import { line } from '../../../../rules/text.js';
import { countryAt, timeZoneAt } from '../geography.js';
import { columnsFor, fold } from './options.js';

const rowSchema = z.object({
  name: placeFields.name,
  lat: placeFields.lat,
  lng: placeFields.lng,
  type: z.enum(PLACE_TYPES, `Use one of ${PLACE_TYPES.join(', ')}, or leave it empty and pass --default-type.`),
  description: placeFields.description,
  country: placeFields.countryCode.optional(),
  id: line({ max: 200 }).refine((id) => !/^\d[.,]\d+E\+\d+$/i.test(id), 'A spreadsheet has rounded this id.'),
});

function explain({ path: [field], message }, value) {
  const grouped = ['lat', 'lng'].includes(field) && /\d[.,]\d+[.,]\d/.test(value);
  const cause = grouped ? 'It has thousands separators, so its decimal point is lost. Export it again.' : message;
  return `${field} ${value ? JSON.stringify(value.slice(0, 60)) : 'is empty'}: ${cause}`;
}

/** Turns a record into `{place}`, `{skip}` or `{problem}`. */
export function readRow({ values, given = {}, skip, problem }, options) {
  if (skip) return { skip };
  if (problem) return { problem };
  const unmet = options.where.find(({ column, values: wanted }) =>
    wanted.every((value) => fold(value) !== fold(values.get(fold(column)) ?? '')),
  );
  if (unmet) return { skip: `${unmet.column} is not ${unmet.values.join(' or ')}` };

  function read(field) {
    const column = columnsFor(field, options).find((name) => values.has(name));
    const inColumn = values.get(column);
    return String((options[field] ? inColumn : (given[field] ?? inColumn)) ?? '')
      .normalize()
      .trim();
  }

  const { data, error } = rowSchema.safeParse({
    name: read('name').replace(/\s+/g, ' '),
    lat: readDegrees(read('lat')),
    lng: readDegrees(read('lng')),
    type: fold(read('type')).replaceAll(' ', '_') || options.defaultType,
    description: read('description'),
    country: read('country') || undefined,
    id: read('id'),
  });
  if (error) return { problem: error.issues.map((issue) => explain(issue, read(issue.path[0]))).join(' ') };

  const { id, country = countryAt(data), ...place } = data;
  if (!country) return { problem: `${data.lat}, ${data.lng} lies in no country. Are lat and lng swapped?` };
  return {
    place: {
      ...place,
      country,
      zone: timeZoneAt(data),
      credit: options.credit,
      key: id ? `${options.source}:${id}` : spotOf(place),
      photos: read('photos')
        .split(/\s*[|;]\s*/)
        .filter(Boolean),
    },
  };
}

/** Tells apart places that have no id: the same name within about a kilometre is the same place. */
export const spotOf = ({ name, lat, lng }) => `${fold(name)}@${lat.toFixed(2)},${lng.toFixed(2)}`;
