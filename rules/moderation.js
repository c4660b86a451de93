import { z } from 'zod';

import { id } from './fields.js';
import { MEMBERSHIP_PLANS } from './membership.js';
import { accountType, birthDate } from './profile.js';
import { text } from './text.js';

export const QUEUES = ['reports', 'photos', 'verifications', 'places', 'appeals', 'flags'];
export const MOST_COUNTED = 100;
export const SUSPENSION_DAYS = [1, 3, 7, 30];
export const POSES = [
  'hand_on_head',
  'thumb_by_cheek',
  'two_fingers_on_chin',
  'three_fingers_by_ear',
  'palm_by_face',
  'finger_on_nose',
  'hand_over_one_eye',
  'fist_under_chin',
];
export const REASON_MAX = 500;
export const APPEAL_MAX = 1000;

const NEEDS_REASON = 'Give a reason.';
const anyReason = text({ max: REASON_MAX }).default('');
const reason = anyReason.refine(Boolean, NEEDS_REASON);
/** The length of a suspension. Without it there is no end. */
const days = z.int().min(1).max(3650).nullish();

/** Each queue's actions, and the one that goes in the member's favour and so needs no reason. */
const DECISIONS = {
  reports: { actions: ['approve', 'reject', 'warn', 'suspend'], lenient: 'reject' },
  photos: { actions: ['approve', 'reject', 'warn', 'suspend'], lenient: 'approve' },
  verifications: { actions: ['approve', 'reject', 'warn', 'suspend'], lenient: 'approve' },
  appeals: { actions: ['approve', 'reject'], lenient: 'approve' },
  flags: { actions: ['reject', 'warn', 'suspend'], lenient: 'reject' },
};

function decisionBody(queue, fields) {
  const { actions, lenient } = DECISIONS[queue];
  return z
    .strictObject({ action: z.enum(actions), reason: anyReason, days, ...fields })
    .refine((decision) => decision.reason || decision.action === lenient, { path: ['reason'], error: NEEDS_REASON });
}

/** `photoId` names the profile photo that the moderator looked at, which the member may since have replaced. */
export const decisionBodies = {
  reports: decisionBody('reports', { removeContent: z.boolean().optional() }),
  photos: decisionBody('photos', { photoId: id, samePerson: z.boolean().optional() }),
  verifications: decisionBody('verifications', { photoId: id }),
  appeals: decisionBody('appeals'),
  flags: decisionBody('flags'),
};

export const reasonBody = z.strictObject({ reason });
export const sanctionBody = z.strictObject({ action: z.enum(['warn', 'suspend']), reason, days });
export const correctionBody = z.strictObject({
  accountType: accountType.optional(),
  birthDate: birthDate.optional(),
  reason,
});
export const grantBody = z.strictObject({ plan: z.enum(MEMBERSHIP_PLANS, 'Choose a plan.'), reason });
export const quarantinePowerBody = z.strictObject({ allowed: z.boolean(), reason });

export const appealBody = z.strictObject({ text: text({ min: 1, max: APPEAL_MAX }) });
export const selfieBody = z.strictObject({ mediaId: id });
