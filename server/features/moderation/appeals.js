import { z } from 'zod';

import { sql } from '../../platform/database/index.js';
import { conflict, found } from '../../platform/errors.js';
import { audit } from './audit.js';
import { snapshotSchema } from './evidence.js';
import { fileSchema, lockMember, memberFile, memberName, nameSchema, noOtherModerator } from './memberFile.js';
import { claim } from './queues.js';
import { undoRemovals } from './reportQueue.js';
import { reinstate } from './sanctions.js';
import { lockTarget } from './targets.js';
import { tell } from './tell.js';

/** One appeal for each decision. Sending the same one again, as a retry does, is not a second. */
export async function appeal({ db, clock }, memberId, sanctionId, { text }) {
  const sanction = found(
    await db.row(sql`select state from sanctions where id = ${sanctionId} and member_id = ${memberId}`),
  );
  if (sanction.state === 'overturned') throw conflict('overturned', 'This decision has already been taken back.');
  const lodged = await db.row(sql`
    insert into appeals as known (id, text, created_at) values (${sanctionId}, ${text}, ${clock.now()})
    on conflict (id) do update set text = known.text where known.state = 'open' and known.text = excluded.text
    returning id`);
  if (!lodged) throw conflict('already_appealed', 'You have already appealed this decision.');
}

async function overturn(context, { id, memberId, targetType, targetId }) {
  if (targetId) {
    await lockTarget(context, targetId);
    await undoRemovals(context, { targetType, targetId });
  }
  await lockMember(context, memberId);
  await context.db.rows(sql`
    with overturned as (update sanctions set state = 'overturned' where id = ${id} returning case_id)
    update report_cases set state = 'dismissed' where id = (select case_id from overturned)`);
  await reinstate(context, memberId);
}

async function decide(context, moderator, id, { action, reason }) {
  const { db } = context;
  await claim(context, moderator, appealQueue, id);
  const sanction = await db.row(sql`
    select sanctions.id, member_id, target_type, target_id
    from sanctions left join report_cases on report_cases.id = case_id where sanctions.id = ${id}`);
  const state = action === 'approve' ? 'approved' : 'rejected';
  await db.rows(sql`update appeals set state = ${state}, answer = ${reason} where id = ${id}`);
  if (action === 'approve') await overturn(context, sanction);
  await audit(context, moderator.id, `appeal_${state}`, { memberId: sanction.memberId, subjectId: id, reason });
  await tell(context, [sanction.memberId], `appeal_${state}`, id, 'Standing');
}

const ofSanction = (column) => sql`(select ${column} from sanctions sanction where sanction.id = item.id)`;

export const appealQueue = {
  table: 'appeals',
  waiting: sql`item.state = 'open' and exists (
    select from sanctions sanction where sanction.id = item.id and member_id <> viewer.id
      and not exists (select from report_parties where case_id = sanction.case_id and member_id = viewer.id)
      and (moderator_id is distinct from viewer.id or ${noOtherModerator('sanction.member_id')}))`,
  since: 'created_at',
  columns: sql`item.text, ${ofSanction(memberFile('sanction.member_id'))} as member,
    ${ofSanction(sql`json_build_object(
      'kind', kind, 'reason', reason, 'createdAt', created_at, 'endsAt', ends_at,
      'moderator', ${memberName('sanction.moderator_id')},
      'snapshot', (select snapshot from reports where id = sanction.case_id))`)} as sanction`,
  fields: {
    text: z.string(),
    member: fileSchema,
    sanction: z.object({
      kind: z.string(),
      reason: z.string(),
      createdAt: z.string(),
      endsAt: z.string().nullable(),
      moderator: nameSchema.nullable(),
      snapshot: snapshotSchema.nullable(),
    }),
  },
  decide,
};

export const dropAppeals = ({ db }, { memberId }) =>
  db.rows(sql`delete from appeals where id in (select id from sanctions where member_id = ${memberId})`);
