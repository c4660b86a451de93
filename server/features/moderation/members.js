import { z } from 'zod';

import { ADULT_AGE } from '../../../rules/age.js';
import { instant } from '../../../rules/fields.js';
import { membershipState } from '../../../rules/membership.js';
import { raise } from '../../platform/context.js';
import { empty, sql } from '../../platform/database/index.js';
import { conflict, found, invalid } from '../../platform/errors.js';
import { readCursor, toPage } from '../../platform/paging.js';
import { joinViewer } from '../members/visibility.js';
import { extendMembership } from '../membership/membership.js';
import { asLiteral, searchFor } from '../people/search.js';
import { requireAdult } from '../profile/profile.js';
import { audit } from './audit.js';
import { fileSchema, lockOtherMember, memberFile } from './memberFile.js';
import { impose, reinstate } from './sanctions.js';
import { lockTarget, notAboutViewer, setWithholding } from './targets.js';
import { tell } from './tell.js';

export const recordSchema = fileSchema.extend({
  bio: z.string(),
  age: z.number().nullable(),
  canQuarantine: z.boolean(),
  filed: z.object({ reports: z.number(), dismissed: z.number() }),
  membership: z.object({ plan: z.string().nullable(), state: z.string(), periodEnd: instant.nullable() }),
});

const reachable = sql`member.id <> viewer.id and member.status <> 'deleted'`;

async function listMembers({ db }, moderator, { cursor, limit }, matches) {
  const after = readCursor(cursor);
  const rows = await db.rows(sql`
    select member.id, member.created_at, ${memberFile('member.id')} as file from members member ${joinViewer(moderator.id)}
    where ${reachable} and ${matches}
      ${after ? sql`and (member.created_at, member.id) < (${after[0]}, ${after[1]})` : empty}
    order by member.created_at desc, member.id desc limit ${limit + 1}`);
  const { items, next } = toPage(rows, limit);
  return { items: items.map(({ file }) => file), next };
}

/** By part of a name or username, or by a whole email address. Without a query, the suspended. */
export function findMembers(context, moderator, { q, ...page }) {
  if (!q) return listMembers(context, moderator, page, sql`member.status = 'suspended'`);
  return searchFor(context, q, (context, folded) => {
    const matches = sql`(member.search_text like ${`%${asLiteral(folded)}%`} or member.email = lower(${q}))`;
    return listMembers(context, moderator, page, matches);
  });
}

/** The count of reports filed leaves out those about the viewer, who could otherwise work out who sent one. */
export async function readRecord({ db, clock }, moderator, memberId) {
  const now = clock.now();
  const member = found(
    await db.row(sql`
      select ${memberFile('member.id')} as file, member.bio, member.can_quarantine, member.plan, member.period_end,
        extract(year from age(${now.toISOString()}::date, member.birth_date)) as age,
        (select json_build_object('reports', count(*), 'dismissed', count(*) filter (where state = 'dismissed'))
          from reports join report_cases item on item.id = case_id
          where reporter_id = member.id and ${notAboutViewer}) as filed
      from members member ${joinViewer(moderator.id)} where member.id = ${memberId} and ${reachable}`),
  );
  // East of UTC a member comes of age, and may join, some hours before the server's date says so.
  const age = member.age && Math.max(member.age, ADULT_AGE);
  return { ...member.file, ...member, age, membership: { ...member, state: membershipState(member, now) } };
}

const sanction = (context, moderator, member, decision) => impose(context, moderator, member.id, decision);

async function lift(context, moderator, { id: memberId, status }, { reason }) {
  if (status !== 'suspended') throw conflict('not_suspended', 'This member is not suspended.');
  const [sanctionId] = await context.db.column(sql`
    update sanctions set state = 'lifted' where member_id = ${memberId} and kind = 'suspension' and state = 'in_force'
    returning id`);
  await reinstate(context, memberId);
  await audit(context, moderator.id, 'suspension_lifted', { memberId, reason });
  await tell(context, [memberId], 'lifted', sanctionId, 'Standing');
}

async function correct(context, moderator, member, { reason, ...changes }) {
  if (!member.joinedAt) throw conflict('no_profile', 'This member has not finished Setup.');
  const { id: memberId, accountType, birthDate } = { ...member, ...changes };
  const [newType, newBirthDate] = [accountType !== member.accountType, birthDate !== member.birthDate];
  if (!newType && !changes.birthDate) throw invalid({ accountType: 'Change the account type or the date of birth.' });
  if (newBirthDate) requireAdult(context, birthDate);

  await context.db.rows(
    sql`update members set account_type = ${accountType}, birth_date = ${birthDate} where id = ${memberId}`,
  );
  if (changes.birthDate) await audit(context, moderator.id, 'birth_date_corrected', { memberId, reason });
  if (!newType) return;
  await audit(context, moderator.id, 'account_type_corrected', { memberId, reason });
  await raise(context, 'visibilityChanged', { memberId });
  context.live.accessChanged(memberId);
}

async function grant(context, moderator, { id: memberId }, { plan, reason }) {
  await extendMembership(context, memberId, plan, 'granted');
  await audit(context, moderator.id, 'membership_granted', { memberId, reason, detail: { plan } });
}

/** Brings back what only this member's reports were hiding. The reports stay at the top of the queue. */
async function releaseQuarantines(context, moderator, memberId) {
  const { db } = context;
  const cases = await db.rows(sql`
    select item.id, item.target_type, item.target_id from reports join report_cases item on item.id = case_id
    ${joinViewer(moderator.id)}
    where reporter_id = ${memberId} and quarantines and state = 'open' and ${notAboutViewer}
    order by item.target_id`);
  for (const reportCase of cases) {
    await lockTarget(context, reportCase.targetId);
    const alone = await db.row(sql`
      with withdrawn as (update reports set quarantines = false where case_id = ${reportCase.id} and reporter_id = ${memberId})
      select id from report_cases where id = ${reportCase.id} and state = 'open' and not exists (
        select from reports where case_id = ${reportCase.id} and quarantines and reporter_id is distinct from ${memberId})`);
    if (alone) await setWithholding(context, reportCase, false);
  }
}

async function setQuarantinePower(context, moderator, { id: memberId }, { allowed, reason }) {
  await context.db.rows(sql`update members set can_quarantine = ${allowed} where id = ${memberId}`);
  if (!allowed) await releaseQuarantines(context, moderator, memberId);
  await audit(context, moderator.id, allowed ? 'quarantine_returned' : 'quarantine_withdrawn', { memberId, reason });
}

export const memberActions = { sanction, lift, correct, grant, setQuarantinePower };

export function actOnMember(context, moderator, memberId, action, body) {
  return context.transaction(async (context) =>
    action(context, moderator, await lockOtherMember(context, moderator, memberId), body),
  );
}
