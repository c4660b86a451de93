import { sql } from '../../platform/database/index.js';
import { forbidden } from '../../platform/errors.js';

const GROUP_NAMES = {
  couple: 'couples',
  single_woman: 'single women',
  single_man: 'single men',
  other: 'other accounts',
};

/** Requests, answers and blocks between two members take turns on this lock. Take it before any other row's. */
export const lockPair = ({ db }, oneId, otherId) =>
  db.rows(sql`select from members where id in (${oneId}, ${otherId}) order by id for no key update`);

export const hiddenFromThem = (accountType) =>
  forbidden(
    `You hide your profile from ${GROUP_NAMES[accountType]}, so they could not see you. You can change that in Settings.`,
    'hidden_from_them',
  );
