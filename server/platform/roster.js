import { randomInt } from 'node:crypto';

import { sql } from './database/index.js';

// A process can die between committing a change and announcing it. The roster is how the others find out.

/** Lists this process for as long as `session`, a connection of its own, lasts. Gives its id there. */
export async function joinRoster(session) {
  const id = randomInt(2 ** 47);
  // Otherwise PostgreSQL takes two hours to notice a machine that has vanished.
  await session.query('set tcp_keepalives_idle = 10; set tcp_keepalives_interval = 5; set tcp_keepalives_count = 3');
  await session.query('insert into server_processes select $1 from pg_advisory_lock($1)', [id]);
  return id;
}

export const leaveRoster = (db, id) => db.rows(sql`delete from server_processes where id = ${id}`);

/** Whether anyone else could be listening. A process lists itself before it listens, so this misses none. */
export const hasCompany = (id) => sql`exists (select from server_processes where id <> ${id})`;

/** Unlists the processes that ended without leaving and, in the same commit, sends `payload` if there were any. */
export const reportDeaths = (db, channel, payload) =>
  db.rows(sql`
    with dead as (delete from server_processes where pg_try_advisory_xact_lock(id) returning id)
    select pg_notify(${channel}, ${payload}) from dead`);
