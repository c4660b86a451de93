import { z } from 'zod';

import { pageQuery } from './fields.js';
import { text } from './text.js';

export const PEOPLE_SEGMENTS = ['active', 'new', 'nearby'];
export const NEW_MEMBER_DAYS = 30;
export const SEARCH_MAX = 60;

/** Each band of activity, with the range of whole UTC days ago that it covers. */
export const ACTIVITY_BANDS = { today: [0, 0], this_week: [1, 6], this_month: [7, 30] };

/** Each band of distance reaches this many rings of cells, at this length of geohash, and holds the one before it. */
export const NEARBY_BANDS = {
  close: { length: 5, rings: 1 },
  short_trip: { length: 5, rings: 4 },
  day_trip: { length: 4, rings: 2 },
  region: { length: 3, rings: 1 },
};

export const peopleQuery = pageQuery.extend({
  q: text({ max: SEARCH_MAX }).optional(),
  segment: z.enum(PEOPLE_SEGMENTS).default('active'),
});
