import { sql } from '../../platform/database/index.js';

export const listSessions = ({ db }, memberId) =>
  db.rows(sql`
    select id, device, created_at, last_used_at from sessions where member_id = ${memberId}
    order by last_used_at desc, id`);
