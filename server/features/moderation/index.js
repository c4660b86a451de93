import { sql } from '../../platform/database/index.js';
import { dropAppeals } from './appeals.js';
import { consoleRoutes } from './consoleRoutes.js';
import { carryOverSuspension, forgetServedAddresses, rememberAddress } from './evasion.js';
import { eraseOldEvidence, forgetErasedCases } from './evidence.js';
import { dropFlag, flagAccount } from './flags.js';
import { memberRoutes } from './memberRoutes.js';
import { showsProfilePhoto } from './photos.js';
import { showsEvidence } from './reportQueue.js';
import { endServedSuspensions, selectSanctions } from './sanctions.js';
import { checkReportsCommand, warnOfUnreviewable } from './unreviewable.js';
import { dropVerification, readVerification, showsSelfie } from './verification.js';

export const moderation = {
  routes(app, context) {
    memberRoutes(app, context);
    consoleRoutes(app, context);
  },
  commands: { 'check-reports': checkReportsCommand },
  sweeps: [endServedSuspensions, forgetServedAddresses, eraseOldEvidence],
  showsMedia: () => sql`viewer.role = 'moderator' and ((${showsProfilePhoto}) or (${showsSelfie}) or ${showsEvidence})`,
  subjects: { moderation: { visible: () => sql`true` } },

  exportData: async (context, memberId) => ({
    reports: await context.db.rows(sql`
      select reports.target_type, reason, note, state, reports.created_at
      from reports join report_cases on report_cases.id = case_id where reporter_id = ${memberId} order by reports.created_at`),
    sanctions: await context.db.rows(sql`${selectSanctions(memberId)} order by created_at`),
    verification: [await readVerification(context, memberId)],
  }),

  on: {
    started: warnOfUnreviewable,
    reported: warnOfUnreviewable,
    accountCreated: carryOverSuspension,
    capReached: flagAccount,
    purged: forgetErasedCases,
    async deleted(context, detail) {
      for (const part of [rememberAddress, dropVerification, dropAppeals, dropFlag]) await part(context, detail);
    },
  },
};
