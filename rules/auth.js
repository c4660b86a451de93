import { z } from 'zod';

export const CODE_MINUTES = 10;
export const CODE_TRIES = 5;
export const TOKEN_IDLE_DAYS = 90;

export const email = z
  .string('Enter your email address.')
  .trim()
  .toLowerCase()
  .max(254, 'This address is too long.')
  .regex(z.regexes.html5Email, 'Enter an email address, such as name@example.com.')
  .regex(/\.[^@.]{2,}$/, 'Enter an email address, such as name@example.com.');

const code = z
  .string('Enter the 6 digits from the email.')
  .overwrite((typed) => typed.replace(/\s/g, ''))
  .regex(/^\d{6}$/, 'Enter the 6 digits from the email.');

const appleValue = z.string().regex(/^[\x21-\x7e]{1,4096}$/, 'This is not a value from Apple sign-in.');

export const emailCodeBody = z.strictObject({ email });
export const verifyBody = z.strictObject({ email, code });
export const appleBody = z.strictObject({
  identityToken: appleValue,
  nonce: appleValue,
  authorizationCode: appleValue.optional(),
});
export const revokeBody = z.strictObject({ tokenHash: z.hash('sha256', 'Give the SHA-256 of the token, in hex.') });
