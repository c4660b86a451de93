import { z } from 'zod';

import { id } from './fields.js';
import { text } from './text.js';

const REPORT_TARGETS = ['user', 'post', 'story', 'comment', 'message', 'request', 'place', 'place_comment', 'plan'];
const REPORT_REASONS = [
  'minor',
  'sexual',
  'solicitation',
  'harassment',
  'no_consent',
  'fake_profile',
  'spam',
  'wrong_details',
  'other',
];
export const NOTE_MAX = 1000;
export const EVIDENCE_DAYS = 90;

const NOT_FOR_PLACES = ['solicitation', 'harassment', 'fake_profile'];

/** The reasons worth offering for a kind of thing. The server accepts any. */
export const reasonsFor = (targetType) =>
  REPORT_REASONS.filter((reason) =>
    targetType === 'place' ? !NOT_FOR_PLACES.includes(reason) : reason !== 'wrong_details',
  );

export const reportBody = z.strictObject({
  targetType: z.enum(REPORT_TARGETS),
  targetId: id,
  reason: z.enum(REPORT_REASONS, 'Choose a reason.'),
  note: text({ max: NOTE_MAX }).optional(),
  alsoBlock: z.boolean().optional(),
});
