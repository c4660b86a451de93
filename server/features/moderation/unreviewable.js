import { empty, sql } from '../../platform/database/index.js';
import { OperatorError } from '../../platform/errors.js';
import { notAboutViewer } from './targets.js';

/** Only counts, because the operator may well be the moderator whom the reports are about. */
async function describeUnreviewable({ db }, targetId) {
  const { count, urgent } = await db.row(sql`
    select count(*), count(*) filter (where urgent) as urgent from report_cases item
    where state = 'open' ${targetId ? sql`and target_id = ${targetId}` : empty} and not exists (
      select from members viewer where viewer.role = 'moderator' and viewer.status = 'active' and ${notAboutViewer})`);
  if (count === 0) return null;
  const minors = urgent > 0 ? ` (${urgent} may involve a minor)` : '';
  return `Reports that no moderator may decide: ${count}${minors}. Appoint another with the "moderator" command.`;
}

export async function warnOfUnreviewable(context, { targetId } = {}) {
  if (targetId && !(await describeUnreviewable(context, targetId))) return;
  const warning = await describeUnreviewable(context);
  if (warning) context.print(warning);
}

export const checkReportsCommand = {
  declare: (command) => command.description('fail if a report waits that no moderator may decide'),

  async run(context) {
    const warning = await describeUnreviewable(context);
    if (warning) throw new OperatorError(warning);
    context.print('Every open report has a moderator who may decide it.');
  },
};
