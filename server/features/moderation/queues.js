import { z } from 'zod';

import { MOST_COUNTED } from '../../../rules/moderation.js';
import { empty, raw, sql } from '../../platform/database/index.js';
import { alreadyDecided } from '../../platform/errors.js';
import { firstRows, readCursor, timeAndId, toPage } from '../../platform/paging.js';
import { joinViewer } from '../members/visibility.js';

/*
 * A queue is `{table, waiting, since, columns, fields, decide}`. Its SQL calls the table's row `item` and the
 * moderator `viewer`. `waiting` picks the rows that this moderator may decide, and `since` names the column that they
 * wait from. Rows whose optional `routine` condition is false go first.
 */

const rankedKey = z.tuple([...timeAndId.def.items, z.boolean()]);

const waitingFor = (viewer, { table, waiting }) =>
  sql`from ${raw(table)} item ${joinViewer(viewer.id)} where ${waiting}`;

export async function listQueue({ db }, viewer, queue, { cursor, limit }) {
  const after = readCursor(cursor, rankedKey);
  const { routine, columns, since } = queue;
  const order = raw(`${routine ? `(${routine}), ` : ''}item.${since}, item.id`);
  const start = after && sql`${routine ? sql`${after[2]}, ` : empty}${after[0]}, ${after[1]}`;
  const waiting = sql`
    select item.id, item.${raw(since)} as created_at, ${raw(routine ?? 'true')} as routine, ${columns}
    ${waitingFor(viewer, queue)} ${after ? sql`and (${order}) > (${start})` : empty}
    order by ${order}`;
  const rows = await db.rows(firstRows(waiting, limit + 1));
  return toPage(rows, limit, (row) => [row.createdAt, row.id, row.routine]);
}

export async function countQueue({ db }, viewer, queue) {
  const waiting = firstRows(sql`select ${waitingFor(viewer, queue)}`, MOST_COUNTED);
  return (await db.row(sql`select count(*) from (${waiting}) waiting`)).count;
}

/** Locks a row that waits for this moderator. Of two who decide at once, the second is refused. */
export async function claim({ db }, viewer, queue, id) {
  const item = await db.row(
    sql`select item.* ${waitingFor(viewer, queue)} and item.id = ${id} for no key update of item`,
  );
  if (!item) throw alreadyDecided();
  return item;
}
