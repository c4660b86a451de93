import { sql } from '../../platform/database/index.js';
import { readChoices } from './choices.js';
import { forgetBetween, forgetOldNotifications } from './notify.js';
import { routes } from './routes.js';

// Who acted, and on what, is other members' data.
async function exportData(context, memberId) {
  return {
    notificationChoices: [await readChoices(context, memberId)],
    notifications: await context.db.rows(sql`
      select kind, created_at, read_at from notifications where recipient_id = ${memberId} order by created_at`),
  };
}

export const notifications = { routes, exportData, sweeps: [forgetOldNotifications], on: { blocked: forgetBetween } };
