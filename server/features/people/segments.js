import { milliseconds } from 'date-fns/milliseconds';
import { z } from 'zod';

import { id } from '../../../rules/fields.js';
import { cellsAround } from '../../../rules/geohash.js';
import { ACTIVITY_BANDS, NEARBY_BANDS, NEW_MEMBER_DAYS } from '../../../rules/people.js';
import { empty, raw, sql } from '../../platform/database/index.js';
import { firstRows, readCursor } from '../../platform/paging.js';
import { canSee, joinViewer } from '../members/visibility.js';
import { isListed, pageThroughParts, personCard, toPeoplePage, utcDay } from './listing.js';

const FIRST_ID = '00000000-0000-0000-0000-000000000000';
const LAST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';
const ANCHORS = 4;

const daysBefore = (now, days) => new Date(now - milliseconds({ days }));

/**
 * Lists bands in turn. A band is the members who `match` one of its `slots` (days or cells), and inside it the order
 * is by id, which is random and so tells nothing finer than the band. It starts at the viewer's own id and wraps
 * round, so that the same few are not at the top for everyone.
 */
function listBands(context, viewer, bands, page) {
  const now = context.clock.now();
  const part = ({ slots, match, distance }, from, to) => ({
    distance,
    select: (afterId, count) => sql`
      select member.id, member.id as key from unnest(${slots}) slot ${joinViewer(viewer.id)}, lateral (
        select member.id from members member
        where ${match} and member.id > ${afterId ?? from} and member.id <= ${to} and ${isListed(now)}
        order by member.id limit ${count}) member`,
  });
  const parts = bands.flatMap((band) => [part(band, viewer.id, LAST_ID), part(band, FIRST_ID, viewer.id)]);
  return pageThroughParts(context, now, parts, id, page);
}

function listActive(context, viewer, page) {
  const now = context.clock.now();
  const bands = Object.values(ACTIVITY_BANDS).map(([newest, oldest]) => {
    const days = Array.from({ length: oldest - newest + 1 }, (_, index) => utcDay(daysBefore(now, newest + index)));
    return { slots: sql`${days}::date[]`, match: sql`member.active_on = slot` };
  });
  return listBands(context, viewer, bands, page);
}

/** It works both ways: only a member who can be found this way can look. */
async function listNearby(context, viewer, page) {
  const { approxGeohash } = await context.db.row(sql`select approx_geohash from members where id = ${viewer.id}`);
  if (!approxGeohash) return { items: [], next: null };

  const cellOf = (length) => raw(`left(member.approx_geohash, ${length})`);
  let inner = { length: approxGeohash.length, cells: [] };
  const bands = Object.entries(NEARBY_BANDS).map(([distance, { length, rings }]) => {
    const cells = cellsAround(approxGeohash.slice(0, length), rings);
    const slots = sql`${cells.filter((cell) => !inner.cells.includes(cell))}::text[]`;
    const match = sql`member.show_in_nearby and ${cellOf(length)} = slot
      and ${cellOf(inner.length)} <> all (${inner.cells}::text[])`;
    inner = { length, cells };
    return { slots, match, distance };
  });
  return listBands(context, viewer, bands, page);
}

/**
 * Others see only the month in which someone joined, so the cursor names members and no time. It names the last few,
 * so that the list goes on if one has since left the viewer's sight.
 */
async function listNew({ db, clock }, viewer, { cursor, limit }) {
  const now = clock.now();
  const anchorIds = readCursor(cursor, z.array(id).max(ANCHORS));
  const afterAnchors = sql`and (member.joined_at, member.id) < (
    select anchor.joined_at, anchor.id from members anchor ${joinViewer(viewer.id)}
    where anchor.id = any (${anchorIds}::uuid[]) and ${canSee('anchor')} order by anchor.joined_at, anchor.id limit 1)`;
  const newest = sql`
    select member.id, ${personCard(now)} as person from members member ${joinViewer(viewer.id)}
    where member.joined_at > ${daysBefore(now, NEW_MEMBER_DAYS)} and ${isListed(now)} ${anchorIds ? afterAnchors : empty}
    order by member.joined_at desc, member.id desc`;
  const rows = await db.rows(firstRows(newest, limit + 1));
  const shownIds = rows.slice(0, limit).map((row) => row.id);
  return toPeoplePage(rows, limit, () => [...(anchorIds ?? []), ...shownIds].slice(-ANCHORS));
}

export const SEGMENTS = { active: listActive, new: listNew, nearby: listNearby };
