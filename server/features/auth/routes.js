import Bowser from 'bowser';
import { z } from 'zod';

import { appleBody, emailCodeBody, revokeBody, verifyBody } from '../../../rules/auth.js';
import { spend } from '../../platform/allowances.js';
import { accountFor } from './accounts.js';
import { createAppleSignIn } from './apple.js';
import { redeemCode, sendCode } from './codes.js';
import { endSession, revokeSession, startSession } from './sessions.js';

const open = { access: 'public' };
const session = { 200: z.object({ token: z.string() }) };
const serverFacts = z.object({
  name: z.string(),
  appleSignIn: z.boolean(),
  billing: z.enum(['simulated', 'off']),
  codesPrinted: z.boolean(),
  operatorContact: z.string().nullable(),
});

/** Enough for a member to recognise a device, and no fingerprint. */
function deviceOf({ headers }) {
  const { browser, os } = Bowser.parse(headers['user-agent']?.slice(0, 300) || '-');
  return [browser.name, os.name].filter(Boolean).join(', ').slice(0, 60);
}

export function routes(app, context) {
  const { config, mailer } = context;
  const signInWithApple = createAppleSignIn(context);

  app.get(
    '/server',
    { config: open, schema: { summary: 'What this server offers', response: { 200: serverFacts } } },
    () => ({
      name: config.neutralName,
      appleSignIn: Boolean(config.apple),
      billing: config.billing,
      codesPrinted: !mailer,
      operatorContact: config.operatorContact,
    }),
  );

  app.post(
    '/auth/email-code',
    { config: open, schema: { summary: 'Email a sign-in code', body: emailCodeBody } },
    async ({ body, ip }) => {
      await sendCode(context, body.email, ip);
      return {};
    },
  );

  app.post(
    '/auth/verify',
    { config: open, schema: { summary: 'Exchange a code for a token', body: verifyBody, response: session } },
    async (request) => {
      const { email, code } = request.body;
      await spend(context, 'signInsPerIp', request.ip);
      await redeemCode(context, email, code);
      return startSession(context, await accountFor(context, email), deviceOf(request));
    },
  );

  app.post(
    '/auth/apple',
    {
      config: open,
      schema: {
        summary: 'Exchange an Apple identity token for a token',
        description: "The token's nonce claim must be the SHA-256 of `nonce`, in hex.",
        body: appleBody,
        response: session,
      },
    },
    async (request) => {
      await spend(context, 'signInsPerIp', request.ip);
      return startSession(context, await signInWithApple(request.body), deviceOf(request));
    },
  );

  app.post(
    '/auth/sign-out',
    { config: { access: 'account' }, schema: { summary: 'End this session' } },
    async ({ viewer }) => {
      await endSession(context, viewer.id, viewer.sessionId);
      return {};
    },
  );

  app.post(
    '/auth/revoke',
    {
      config: open,
      schema: {
        summary: 'End a session by the hash of its token',
        description: 'Lets a device that signs out offline erase the token at once and tell the server later.',
        body: revokeBody,
      },
    },
    async ({ body }) => {
      await revokeSession(context, body.tokenHash);
      return {};
    },
  );
}
