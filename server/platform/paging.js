import { z } from 'zod';

import { id, instant } from '../../rules/fields.js';
import { sql } from './database/index.js';
import { invalid } from './errors.js';

/** The usual sort key: a time, with the id to break ties. */
export const timeAndId = z.tuple([instant, id]);

/** The sort key that a cursor holds, or null on the first page. */
export function readCursor(cursor, keySchema = timeAndId) {
  if (!cursor) return null;
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url')));
  } catch {
    throw invalid({ cursor: 'Pass the `next` value of the previous page.' });
  }
}

/**
 * A limit that is only a parameter is costed as a tenth of the table, and the query is then planned anew on every
 * call. The constant, one above the largest page, lets PostgreSQL keep its plan.
 */
export const firstRows = (query, count) => sql`select * from (${query} limit 101) candidate limit ${count}`;

/** Makes `{items, next}` from a query that asked for `limit + 1` rows. */
export function toPage(rows, limit, keyOf = (row) => [row.createdAt, row.id]) {
  const items = rows.slice(0, limit);
  const next = rows.length > limit ? Buffer.from(JSON.stringify(keyOf(items.at(-1)))).toString('base64url') : null;
  return { items, next };
}
