import { hash, randomBytes } from 'node:crypto';

import { milliseconds } from 'date-fns/milliseconds';

import { TOKEN_IDLE_DAYS } from '../../../rules/auth.js';
import { sql } from '../../platform/database/index.js';

// Use is noted this seldom so that reading does not mean writing.
const USE_PRECISION_MS = milliseconds({ minutes: 10 });

const hashOf = (token) => hash('sha256', token, 'buffer');
const idleLimit = (now) => new Date(now - milliseconds({ days: TOKEN_IDLE_DAYS }));

export async function startSession({ db, clock }, memberId, device) {
  const token = randomBytes(32).toString('hex');
  const now = clock.now();
  await db.rows(sql`
    insert into sessions (token_hash, member_id, device, created_at, last_used_at)
    values (${hashOf(token)}, ${memberId}, ${device}, ${now}, ${now})`);
  return { token };
}

/** The account behind a token, which routes know as `viewer`. */
export async function findViewer({ db, clock }, token) {
  const now = clock.now();
  const viewer = await db.row(sql`
    select member.id, status, role, plan, period_end, account_type, verified, joined_at,
      session.id as session_id, last_used_at
    from sessions session join members member on member.id = session.member_id
    where token_hash = ${hashOf(token)} and last_used_at > ${idleLimit(now)} and status <> 'deleted'`);

  if (viewer && now - viewer.lastUsedAt > USE_PRECISION_MS) {
    await db.rows(sql`
      with used as (update sessions set last_used_at = ${now} where id = ${viewer.sessionId})
      update members set last_active_at = ${now} where id = ${viewer.id}`);
  }
  return viewer;
}

/** Says whether there was such a session. */
export async function endSession({ db, live }, memberId, sessionId) {
  const ended = await db.row(
    sql`delete from sessions where id = ${sessionId} and member_id = ${memberId} returning id`,
  );
  live.accessChanged(memberId);
  return Boolean(ended);
}

export async function revokeSession({ db, live }, tokenHash) {
  const ended = await db.row(
    sql`delete from sessions where token_hash = decode(${tokenHash}, 'hex') returning member_id`,
  );
  if (ended) live.accessChanged(ended.memberId);
}

export const forgetIdleSessions = ({ db, clock }) =>
  db.rows(sql`delete from sessions where last_used_at <= ${idleLimit(clock.now())}`);
