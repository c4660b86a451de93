import { createHmac, randomBytes } from 'node:crypto';

import { sql } from '../../platform/database/index.js';

const CARRIED_OVER = 'This email address belonged to an account that was suspended.';

async function markOf({ db }, email) {
  const stored = sql`select key from email_mark_key`;
  if (!(await db.row(stored))) {
    await db.rows(sql`insert into email_mark_key (key) values (${randomBytes(32)}) on conflict do nothing`);
  }
  return createHmac('sha256', (await db.row(stored)).key)
    .update(email)
    .digest();
}

/** Keeps a deleted member's longest suspension under the keyed hash of their address. */
export const markAddress = ({ db }, { id, emailMark }) =>
  db.rows(sql`
    insert into suspended_addresses (email_mark, ends_at)
    select ${emailMark}, ends_at from sanctions
    where member_id = ${id} and kind = 'suspension' and state = 'in_force' and ${emailMark}::bytea is not null
    order by ends_at desc nulls first limit 1
    on conflict (email_mark) do update set ends_at = excluded.ends_at`);

export async function rememberAddress(context, { memberId }) {
  const { db } = context;
  const { email } = await db.row(sql`select email from members where id = ${memberId}`);
  if (!email) return;
  const emailMark = await markOf(context, email);
  await db.rows(sql`
    update members set email_mark = ${emailMark}
    where id = ${memberId} and exists (select from report_cases where author_id = ${memberId} and state = 'open')`);
  await markAddress(context, { id: memberId, emailMark });
}

export async function carryOverSuspension(context, { memberId, email }) {
  const { db, clock } = context;
  const now = clock.now();
  const emailMark = await markOf(context, email);
  await db.rows(sql`
    update members set email_mark = ${emailMark}
    where id = ${memberId} and exists (select from members where email_mark = ${emailMark})`);
  await db.rows(sql`
    with marked as (delete from suspended_addresses where email_mark = ${emailMark} returning ends_at),
      carried as (
        insert into sanctions (member_id, kind, reason, created_at, ends_at)
        select ${memberId}, 'suspension', ${CARRIED_OVER}, ${now}, ends_at from marked
        where ends_at is null or ends_at > ${now} returning member_id)
    update members set status = 'suspended' where id = (select member_id from carried)`);
}

/** The account that took a deleted member's address while a report about them was open. */
export const findSuccessor = ({ db }, { emailMark }) =>
  db.row(sql`select id from members where email_mark = ${emailMark} and status <> 'deleted'`);

export const forgetServedAddresses = ({ db, clock }) =>
  db.rows(sql`delete from suspended_addresses where ends_at <= ${clock.now()}`);
