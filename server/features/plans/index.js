import { sql } from '../../platform/database/index.js';
import { dropHiddenAskers, partBlocked, untitleGroupsOf, withdrawMember } from './consequences.js';
import { exportPlans } from './reading.js';
import { sendDueNotices } from './reminders.js';
import { evidence, forgetOldWordings, withhold } from './reporting.js';
import { routes } from './routes.js';
import { planIsVisible } from './visibility.js';

export const plans = {
  routes,
  sweeps: [sendDueNotices, forgetOldWordings],
  subjects: { plan: { visible: planIsVisible, evidence, withhold }, own_plans: { visible: () => sql`true` } },
  exportData: exportPlans,
  on: {
    blocked: partBlocked,
    visibilityChanged: dropHiddenAskers,
    suspended: withdrawMember,
    deleted: withdrawMember,
    purged: untitleGroupsOf,
  },
};
