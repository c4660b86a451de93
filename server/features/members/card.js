import { z } from 'zod';

import { ACCOUNT_TYPES } from '../../../rules/profile.js';
import { raw, sql } from '../../platform/database/index.js';
import { isPaidUp } from './visibility.js';

export const memberSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  username: z.string(),
  accountType: z.enum(ACCOUNT_TYPES),
  photoUrl: z.string().nullable(),
  verified: z.boolean(),
  premium: z.boolean(),
});

/** A member as others see them, as a JSON column. The query must also check `canSee`. */
export function memberCard(alias, now) {
  const member = raw(alias);
  return sql`json_build_object(
    'id', ${member}.id, 'displayName', ${member}.display_name, 'username', ${member}.username,
    'accountType', ${member}.account_type, 'photoUrl', '/media/' || ${member}.approved_photo_id,
    'verified', ${member}.verified, 'premium', ${isPaidUp(alias, now)})`;
}
