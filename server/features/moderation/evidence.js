import { subDays } from 'date-fns/subDays';
import { z } from 'zod';

import { EVIDENCE_DAYS } from '../../../rules/reports.js';
import { sql } from '../../platform/database/index.js';
import { eraseMediaOf, mediaCard, mediaSchema } from '../media/attachments.js';

const ERASED_AT_ONCE = 500;

export const snapshotSchema = z.object({
  authorName: z.string().nullable(),
  text: z.string(),
  media: z.array(mediaSchema),
  surrounding: z.array(
    z.object({ authorName: z.string().nullable(), text: z.string(), createdAt: z.string(), reported: z.boolean() }),
  ),
});

/** Copies what was reported and holds its files, so that it outlives deletion and expiry. */
export async function takeSnapshot({ db }, reportId, { authorId, text, mediaIds, surrounding }) {
  const files = mediaIds ?? [];
  const lines = surrounding ?? [];
  const media = await db.column(sql`
    with kept as (select * from media where id = any (${files}::uuid[]) for key share),
      held as (insert into media_holds (media_id, holder_id) select id, ${reportId} from kept)
    select ${mediaCard('kept')} from kept order by array_position(${files}::uuid[], kept.id)`);
  const authors = await db.rows(sql`
    select id, display_name from members where id = any (${[authorId, ...lines.map((line) => line.authorId)]}::uuid[])`);
  const nameOf = (memberId) => authors.find(({ id }) => id === memberId)?.displayName ?? null;

  return {
    authorName: nameOf(authorId),
    text: text ?? '',
    media,
    surrounding: lines.map((line) => ({
      authorName: nameOf(line.authorId),
      text: line.text ?? '',
      createdAt: line.createdAt,
      reported: Boolean(line.reported),
    })),
  };
}

/** With the snapshot goes the chance to restore, so the files of removed content go too. */
export function eraseOldEvidence(context) {
  return context.transaction(async (context) => {
    const { db, clock } = context;
    const cases = await db.rows(sql`
      update report_cases set evidence_erased = true where id in (
        select id from report_cases
        where state <> 'open' and not evidence_erased and decided_at <= ${subDays(clock.now(), EVIDENCE_DAYS)}
        order by decided_at limit ${ERASED_AT_ONCE})
      returning id, target_type, target_id, withholds`);
    if (cases.length === 0) return;

    const caseIds = cases.map(({ id }) => id);
    await db.rows(sql`
      with erased as (update reports set snapshot = null, note = '' where case_id = any (${caseIds}::uuid[]) returning id)
      delete from media_holds where holder_id in (select id from erased)`);
    const removed = cases.filter(({ withholds, targetType }) => withholds && targetType !== 'user');
    await eraseMediaOf(
      context,
      removed.map(({ targetId }) => targetId),
    );
    // Such a case would keep nothing but the id of a member who has been purged.
    await db.rows(sql`
      delete from report_cases where id = any (${caseIds}::uuid[]) and target_type = 'user' and author_id is null`);
  });
}

export const forgetErasedCases = ({ db }, { memberId }) =>
  db.rows(sql`delete from report_cases where author_id = ${memberId} and evidence_erased`);
