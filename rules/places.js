import { z } from 'zod';

import { COUNTRY_CODES } from './countries.js';
import { clientId, id } from './fields.js';
import { line, text } from './text.js';
import { knownZone } from './timeZones.js';

export const PLACE_TYPES = ['beach', 'resort', 'campground', 'club', 'hot_spring', 'sauna'];
export const PLACE_DESCRIPTION_MAX = 2000;
export const PLACE_COMMENT_MAX = 1000;
export const STARS = [1, 2, 3, 4, 5];

export const countryCode = z
  .string('Choose a country.')
  .toUpperCase()
  .refine((code) => COUNTRY_CODES.includes(code), 'Choose a country.');

const degrees = (limit, error) => z.number(error).min(-limit, error).max(limit, error);
export const credit = line({ max: 200 });

export const UNKNOWN_ZONE = 'Enter a time zone such as Europe/Lisbon.';

const timeZone = z
  .string(UNKNOWN_ZONE)
  .regex(/^\w+\/[\w/-]+$/, UNKNOWN_ZONE)
  .refine(knownZone, UNKNOWN_ZONE);

export const placeFields = {
  name: line({ min: 2, max: 120 }),
  type: z.enum(PLACE_TYPES, 'Choose the kind of place.'),
  description: text({ max: PLACE_DESCRIPTION_MAX }),
  lat: degrees(90, 'Enter a latitude from -90 to 90.'),
  lng: degrees(180, 'Enter a longitude from -180 to 180.'),
  countryCode,
};

const withWholePoint = (schema) =>
  schema.refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
    path: ['lng'],
    error: 'Give both latitude and longitude.',
  });

/** What a member can say of a place: never a point, which could be where they stand. */
export const suggestionBody = z.strictObject({
  name: placeFields.name,
  type: placeFields.type,
  description: text({ min: 1, max: PLACE_DESCRIPTION_MAX }),
  countryCode,
});

const anyOfPlace = z.strictObject({ ...placeFields, timeZone, confirmed: z.boolean() }).partial();
export const placeBody = withWholePoint(anyOfPlace.required({ name: true, type: true }));
export const placePatch = withWholePoint(anyOfPlace);

/** A decimal number as people type it, with a point or a comma. Anything else is NaN. */
export function readDegrees(typed) {
  const plain = typed.trim().replace('−', '-').replace(',', '.');
  return /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i.test(plain) ? Number(plain) : NaN;
}

const typedDegrees = (schema) => z.string().transform(readDegrees).pipe(schema);

export const placeEditorForm = z.object({
  ...placeFields,
  lat: typedDegrees(placeFields.lat),
  lng: typedDegrees(placeFields.lng),
  countryCode: countryCode.optional(),
  timeZone: z.preprocess((typed) => typed.trim() || undefined, timeZone.optional()),
  confirmed: z.boolean(),
});

const rating = z.literal(STARS, 'Give 1 to 5 stars.');
export const ratingBody = z.strictObject({ rating, text: text({ max: PLACE_COMMENT_MAX }).optional() });
export const placeCommentBody = z.strictObject({ clientId, text: text({ min: 1, max: PLACE_COMMENT_MAX }) });

export const placeCommentForm = z
  .object({ rating: rating.nullable(), text: text({ max: PLACE_COMMENT_MAX }) })
  .refine((comment) => comment.rating || comment.text, { path: ['text'], error: 'Write something or give stars.' });

export const galleryBody = z.strictObject({ mediaId: id, credit: credit.optional() });
export const placeDecisionBody = z.strictObject({
  action: z.enum(['approve', 'reject']),
  reason: text({ max: 500 }).optional(),
});

/** The index travels as one array for each field, which spares repeating the names for every place. */
export function unpackIndex(columns) {
  const fields = Object.keys(columns);
  return columns.id.map((_, row) => Object.fromEntries(fields.map((field) => [field, columns[field][row]])));
}
