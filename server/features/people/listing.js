import { z } from 'zod';

import { ACTIVITY_BANDS, NEARBY_BANDS } from '../../../rules/people.js';
import { EXPERIENCES } from '../../../rules/profile.js';
import { join, raw, sql } from '../../platform/database/index.js';
import { readCursor, toPage } from '../../platform/paging.js';
import { memberCard, memberSchema } from '../members/card.js';
import { canSee, isTakingPart, notReported } from '../members/visibility.js';

export const personSchema = memberSchema.extend({
  bio: z.string(),
  experience: z.enum(EXPERIENCES).nullable(),
  activity: z.enum(Object.keys(ACTIVITY_BANDS)).nullable(),
  memberSince: z.string().describe('Year and month, as YYYY-MM'),
});

export const listedPersonSchema = personSchema.extend({ distance: z.enum(Object.keys(NEARBY_BANDS)).nullable() });

export const utcDay = (instant) => instant.toISOString().slice(0, 10);

// Bands change for everyone at once, at midnight UTC. A rolling 24 hours would let a watcher time someone's last visit.
const ACTIVITY_CASES = raw(
  Object.entries(ACTIVITY_BANDS)
    .map(([band, [, oldest]]) => `when days_ago <= ${oldest} then '${band}'`)
    .join(' '),
);

/** The month in which the row with this alias joined. Other members are told nothing finer. */
export const monthJoined = (member) => raw(`to_char(${member}.joined_at at time zone 'UTC', 'YYYY-MM')`);

/** What People and a profile show of the row `member`, as a JSON column. */
export const personCard = (now) => sql`${memberCard('member', now)}::jsonb || jsonb_build_object(
  'bio', member.bio, 'experience', member.experience,
  'memberSince', ${monthJoined('member')},
  'activity', (select case ${ACTIVITY_CASES} end from (values (${utcDay(now)}::date - member.active_on)) gap (days_ago)))`;

/** Whether the row `member` belongs in `viewer`'s lists and searches. */
export const isListed = (now) => sql`(
  member.id <> viewer.id and ${isTakingPart('member', now)} and ${canSee('member')} and ${notReported('member.id')})`;

/**
 * Pages through a list made of parts, each read off its own index. A part is `{select(afterKey, count), distance}`,
 * whose query gives `id` and `key` in the order of `key`. A cursor holds the part's number and a key, both already on
 * the page. Each part is limited to the room that those before it left, so one that is not needed never runs.
 */
export async function pageThroughParts({ db }, now, parts, keySchema, { cursor, limit }) {
  const [firstPart, afterKey] = readCursor(cursor, z.tuple([z.int().min(0), keySchema])) ?? [0, null];
  const upTo = (part) => raw(`up_to_${part}`);
  const steps = parts.map(({ select }, part) => {
    const count = part < firstPart ? 0 : limit + 1;
    const take = (taken) => sql`
      select ${raw(String(part))} as part, id, key from (${select(part === firstPart ? afterKey : null, count)}) found
      order by key limit greatest(0, ${count} - ${taken})`;
    if (part === 0) return sql`${upTo(0)} as (${take(raw('0'))})`;
    const earlier = upTo(part - 1);
    return sql`${upTo(part)} as (table ${earlier} union all (${take(sql`(select count(*) from ${earlier})`)}))`;
  });
  const rows = await db.rows(sql`
    with ${join(steps)}
    select part, key, (select ${personCard(now)} from members member where member.id = picked.id) as person
    from ${upTo(parts.length - 1)} picked order by part, key`);
  const withDistances = rows.map((row) => ({ ...row, distance: parts[row.part].distance }));
  return toPeoplePage(withDistances, limit, ({ part, key }) => [part, key]);
}

export function toPeoplePage(rows, limit, keyOf) {
  const { items, next } = toPage(rows, limit, keyOf);
  return { items: items.map(({ person, distance = null }) => ({ ...person, distance })), next };
}
