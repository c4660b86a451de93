import path from 'node:path';

import envPaths from 'env-paths';
import { z } from 'zod';

import { email } from '../rules/auth.js';
import { OperatorError } from './platform/errors.js';

const commaSeparated = (item) =>
  z
    .string()
    .transform((list) => list.split(',').filter((entry) => entry.trim()))
    .pipe(z.array(item))
    .default([]);

const settings = z.object({
  PORT: z.coerce.number('Use a number from 0 to 65535.').int().min(0).max(65535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'Use an address such as https://example.org.' }).optional(),
  TRUSTED_PROXIES: commaSeparated(z.string().trim()),
  DATA_DIR: z.string().default(envPaths('naturist-community', { suffix: '' }).data),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Use postgres://user:password@host/database.')
    .optional(),
  S3_URL: z.url({ protocol: /^https?$/, error: 'Use https://key:secret@host/bucket.' }).optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Use smtp://user:password@host:587 or smtps://…' }).optional(),
  MAIL_FROM: email.optional(),
  MODERATOR_EMAILS: commaSeparated(email),
  OPERATOR_CONTACT: z.string().optional(),
  NEUTRAL_NAME: z.string().default('Sunward'),
  BILLING: z.enum(['simulated', 'off']).optional(),
  RATE_LIMITS: z.enum(['on', 'off']).default('on'),
  APPLE_CLIENT_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: z.string().includes('BEGIN PRIVATE KEY', 'Give the text of the .p8 file.').optional(),
  APPLE_URL: z.url().default('https://appleid.apple.com'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).optional(),
});

/** Signing in needs only the client id, but deleting an account must revoke its token, which needs the key. */
function appleSettings(given) {
  if (!given.APPLE_CLIENT_ID) return null;
  const missing = ['APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'].find((name) => !given[name]);
  if (missing) throw new OperatorError(`${missing}: needed when APPLE_CLIENT_ID is set.`);
  return {
    clientId: given.APPLE_CLIENT_ID,
    teamId: given.APPLE_TEAM_ID,
    keyId: given.APPLE_KEY_ID,
    privateKey: given.APPLE_PRIVATE_KEY,
    url: given.APPLE_URL,
  };
}

export function readConfig(env, { local = false } = {}) {
  const parsed = settings.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value !== '')));
  if (!parsed.success) {
    throw new OperatorError(parsed.error.issues.map((issue) => `${issue.path[0]}: ${issue.message}`).join('\n'));
  }
  const given = parsed.data;
  return {
    local,
    port: given.PORT,
    host: given.HOST,
    publicUrl: given.PUBLIC_URL,
    trustedProxies: given.TRUSTED_PROXIES,
    dataDir: path.resolve(given.DATA_DIR),
    databaseUrl: given.DATABASE_URL,
    s3Url: given.S3_URL,
    smtpUrl: given.SMTP_URL,
    mailFrom: given.MAIL_FROM,
    moderatorEmails: given.MODERATOR_EMAILS,
    operatorContact: given.OPERATOR_CONTACT ?? given.MAIL_FROM ?? null,
    neutralName: given.NEUTRAL_NAME,
    billing: given.BILLING ?? (local ? 'simulated' : 'off'),
    rateLimits: !(local && given.RATE_LIMITS === 'off'),
    apple: appleSettings(given),
    logLevel: given.LOG_LEVEL ?? (local ? 'warn' : 'info'),
  };
}

/** Only serving sends mail, so the other commands run without these settings. */
export function requireMailSettings({ local, smtpUrl, mailFrom }) {
  if (!smtpUrl && !local) {
    throw new OperatorError('SMTP_URL: needed to email sign-in codes. To try the app without it, add --local.');
  }
  if (smtpUrl && !mailFrom) throw new OperatorError('MAIL_FROM: needed as the sender of sign-in codes.');
}
