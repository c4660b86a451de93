import { z } from 'zod';

import { id } from './fields.js';
import { line, text } from './text.js';

export const ACCOUNT_TYPES = ['single_man', 'single_woman', 'couple', 'other'];
export const EXPERIENCES = ['curious', 'newcomer', 'long_time'];
export const REQUEST_SENDERS = ['everyone', 'verified', 'friends_of_friends', 'nobody'];
export const BIO_MAX = 300;

/** Each hide toggle, and the account type that it hides its owner from. */
export const HIDE_TOGGLES = {
  hideFromCouples: 'couple',
  hideFromSingleWomen: 'single_woman',
  hideFromSingleMen: 'single_man',
  hideFromOthers: 'other',
};

const STAFF_NAME = /^_*(admin|administrator|moderator|support)s?[\d_]*$/;

export const username = z
  .string('Choose a username.')
  .trim()
  .regex(/^\w{3,24}$/, 'Use 3 to 24 letters (a–z), digits or underscores.')
  .toLowerCase()
  .refine((name) => !STAFF_NAME.test(name), 'This name is kept for staff.');

export const birthDate = z.iso
  .date('Enter your date of birth.')
  .refine((date) => date >= '1900', 'Check the year of your date of birth.');

export const accountType = z.enum(ACCOUNT_TYPES, 'Choose the kind of account.');

const displayName = line({ min: 2, max: 30 });
const bio = text({ max: BIO_MAX });
const hideToggles = Object.fromEntries(Object.keys(HIDE_TOGGLES).map((name) => [name, z.boolean().optional()]));

export const setupBody = z.strictObject({
  displayName,
  username,
  accountType,
  birthDate,
  utcOffsetMinutes: z
    .int()
    .min(-12 * 60)
    .max(14 * 60)
    .optional()
    .describe('Says which day it is for the member. Not stored'),
  bio: bio.default(''),
  photoId: z.guid('Add a photo of your face.'),
  acceptGuidelines: z.literal(true, 'Accept the community guidelines to continue.'),
  experience: z.enum(EXPERIENCES).nullish(),
  ...hideToggles,
});

/** What a member may change even while lapsed or suspended: nobody pays to be safe. */
export const privacyFields = {
  ...hideToggles,
  showInNearby: z.boolean(),
  showActivity: z.boolean(),
  readReceipts: z.boolean(),
  requestsFrom: z.enum(REQUEST_SENDERS),
};

export const profilePatch = z
  .strictObject({
    displayName,
    username,
    bio,
    photoId: id,
    experience: z.enum(EXPERIENCES).nullable(),
    approxGeohash: z
      .string()
      .regex(/^[0-9b-hjkmnp-z]{5}$/, 'Send a geohash of exactly 5 characters.')
      .nullable(),
    ...privacyFields,
  })
  .partial();
