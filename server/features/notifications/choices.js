import { DEFAULT_NOTIFICATION_CHOICES } from '../../../rules/notifications.js';
import { sql } from '../../platform/database/index.js';

const withDefaults = ({ notificationChoices }) => ({ ...DEFAULT_NOTIFICATION_CHOICES, ...notificationChoices });

export async function readChoices({ db }, memberId) {
  return withDefaults(await db.row(sql`select notification_choices from members where id = ${memberId}`));
}

export async function changeChoices({ db, live }, memberId, changes) {
  const member = await db.row(sql`
    update members set notification_choices = notification_choices || ${changes}::jsonb where id = ${memberId}
    returning notification_choices`);
  live.send([memberId], 'notification.update', {});
  return withDefaults(member);
}
