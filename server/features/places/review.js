import { sql } from '../../platform/database/index.js';

/** Suggestions and gallery offers that wait for a moderator. */
export async function pendingPlaceCount({ db }) {
  const { count } = await db.row(sql`
    select (select count(*) from places where status = 'pending')
      + (select count(*) from place_pictures where status = 'pending') as count`);
  return count;
}
