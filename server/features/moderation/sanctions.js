import { milliseconds } from 'date-fns/milliseconds';
import { z } from 'zod';

import { instant } from '../../../rules/fields.js';
import { raise } from '../../platform/context.js';
import { empty, sql } from '../../platform/database/index.js';
import { readCursor, toPage } from '../../platform/paging.js';
import { audit } from './audit.js';
import { findSuccessor, markAddress } from './evasion.js';
import { lockMember } from './memberFile.js';
import { tell } from './tell.js';

const KINDS = { remove: 'removal', warn: 'warning', suspend: 'suspension' };
const AUDITED_AS = { warn: 'member_warned', suspend: 'member_suspended' };

export const sanctionSchema = z.object({
  id: z.string(),
  kind: z.enum(Object.values(KINDS)),
  reason: z.string(),
  targetType: z.string().nullable(),
  state: z.enum(['in_force', 'served', 'lifted', 'overturned']),
  createdAt: instant,
  endsAt: instant.nullable(),
  appeal: z.object({ state: z.string(), text: z.string(), answer: z.string() }).nullable(),
});

export const isSanction = (action) => action in AUDITED_AS;

/** `action` is `remove`, `warn` or `suspend`. Call it in a transaction. */
export async function impose(context, moderator, memberId, { action, reason, days }, caseId = null) {
  const { db, clock } = context;
  const member = await lockMember(context, memberId);
  const suspends = action === 'suspend';
  const successor = suspends && member.status === 'deleted' && (await findSuccessor(context, member));
  if (successor) return impose(context, moderator, successor.id, { action, reason, days }, caseId);

  const now = clock.now();
  const endsAt = suspends && days ? new Date(now.getTime() + milliseconds({ days })) : null;
  const sanction = await db.row(sql`
    insert into sanctions (member_id, moderator_id, kind, reason, case_id, created_at, ends_at)
    values (${memberId}, ${moderator.id}, ${KINDS[action]}, ${reason}, ${caseId}, ${now}, ${endsAt}) returning id`);
  if (isSanction(action)) {
    const detail = { days: suspends ? days : undefined };
    await audit(context, moderator.id, AUDITED_AS[action], { memberId, subjectId: sanction.id, reason, detail });
  }

  if (member.status === 'deleted') {
    if (suspends) await markAddress(context, member);
    return;
  }
  await tell(context, [memberId], KINDS[action], sanction.id, 'Standing');
  if (suspends && member.status !== 'suspended') {
    await db.rows(sql`update members set status = 'suspended' where id = ${memberId}`);
    await raise(context, 'suspended', { memberId });
    await announceStatus(context, memberId);
  }
}

async function announceStatus(context, memberId) {
  context.live.accessChanged(memberId);
  await raise(context, 'visibilityChanged', { memberId });
}

/** Lets a member back in unless another suspension is in force. Needs the member's lock. */
export async function reinstate(context, memberId) {
  const reinstated = await context.db.row(sql`
    update members set status = case when photo_status in ('pending', 'approved') then 'active' else 'pending_photo' end
    where id = ${memberId} and status = 'suspended' and not exists (
      select from sanctions where member_id = ${memberId} and kind = 'suspension' and state = 'in_force')
    returning id`);
  if (reinstated) await announceStatus(context, memberId);
}

/** Everyone's, or only those of the member with `onlyId`. Says whether any ended. */
export async function endServedSuspensions(context, onlyId) {
  const due = sql`state = 'in_force' and ends_at <= ${context.clock.now()}`;
  const memberIds = await context.db.column(sql`
    select distinct member_id from sanctions where ${due} ${onlyId ? sql`and member_id = ${onlyId}` : empty}`);
  for (const memberId of memberIds) {
    await context.transaction(async (context) => {
      await lockMember(context, memberId);
      await context.db.rows(sql`update sanctions set state = 'served' where member_id = ${memberId} and ${due}`);
      await reinstate(context, memberId);
    });
  }
  return memberIds.length > 0;
}

/** Names neither the moderator nor the report, so the member can be given it too. */
export const selectSanctions = (memberId) => sql`
  select sanction.id, kind, reason, sanction.state, sanction.created_at, ends_at,
    (select target_type from report_cases where id = case_id),
    (select json_build_object('state', state, 'text', text, 'answer', answer) from appeals where id = sanction.id) as appeal
  from sanctions sanction where member_id = ${memberId}`;

export async function listSanctions({ db }, memberId, { cursor, limit }) {
  const after = readCursor(cursor);
  const rows = await db.rows(sql`
    ${selectSanctions(memberId)} ${after ? sql`and (created_at, id) < (${after[0]}, ${after[1]})` : empty}
    order by created_at desc, id desc limit ${limit + 1}`);
  return toPage(rows, limit);
}
