import { z } from 'zod';

import { instant } from '../../../rules/fields.js';
import { gateOf, GATES } from '../../../rules/gate.js';
import { MEMBERSHIP_PLANS, membershipState, paidUntil } from '../../../rules/membership.js';
import { HIDE_TOGGLES, privacyFields } from '../../../rules/profile.js';
import { sql } from '../../platform/database/index.js';
import { memberSchema } from '../members/card.js';

export const accountSchema = z.object({
  id: z.string(),
  email: z.string(),
  role: z.enum(['member', 'moderator']),
  status: z.enum(['pending_photo', 'active', 'suspended']),
  gate: z.enum(GATES),
  profile: memberSchema
    .extend({
      birthDate: z.string(),
      bio: z.string(),
      experience: z.string().nullable(),
      photoStatus: z.enum(['pending', 'approved', 'rejected']),
      photoRejection: z.string().nullable(),
      approxGeohash: z.string().nullable(),
      ...privacyFields,
    })
    .nullable(),
  membership: z.object({
    plan: z.enum(MEMBERSHIP_PLANS).nullable(),
    state: z.enum(['none', 'active', 'grace', 'expired']),
    periodEnd: instant.nullable(),
    providerRef: z.string().nullable(),
  }),
});

/** A member's own account; `accountSchema` picks what is sent. */
export async function readAccount({ db, clock }, memberId) {
  const now = clock.now();
  const member = await db.row(sql`select * from members where id = ${memberId}`);
  const toggles = Object.entries(HIDE_TOGGLES).map(([toggle, type]) => [toggle, member.hiddenFrom.includes(type)]);
  return {
    ...member,
    gate: gateOf(member, now),
    profile: member.joinedAt && {
      ...member,
      ...Object.fromEntries(toggles),
      photoUrl: member.photoId && `/media/${member.photoId}`,
      premium: now < paidUntil(member),
    },
    membership: { ...member, state: membershipState(member, now) },
  };
}
