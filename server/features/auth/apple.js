import { hash } from 'node:crypto';

import { createRemoteJWKSet, errors, jwtVerify } from 'jose';

import { raise } from '../../platform/context.js';
import { sql } from '../../platform/database/index.js';
import { forbidden, unauthorized, unavailable } from '../../platform/errors.js';
import { accountFor } from './accounts.js';

export const APPLE_ISSUER = 'https://appleid.apple.com';
const refused = () => unauthorized('Apple did not confirm this sign-in. Please try again.');

/** Returns the function that turns an Apple identity token into an account id. */
export function createAppleSignIn(context) {
  const { db, clock, config } = context;
  const keys = config.apple && createRemoteJWKSet(new URL('/auth/keys', config.apple.url));

  async function readClaims(identityToken) {
    try {
      const { payload } = await jwtVerify(identityToken, keys, {
        issuer: APPLE_ISSUER,
        audience: config.apple.clientId,
        algorithms: ['RS256'],
        requiredClaims: ['sub', 'exp', 'nonce'],
        currentDate: clock.now(),
      });
      return payload;
    } catch (error) {
      if (error instanceof errors.JOSEError && !(error instanceof errors.JWKSTimeout)) throw refused();
      throw unavailable('We could not reach Apple. Please try again.');
    }
  }

  async function linkAccount({ sub, email, email_verified: emailVerified }) {
    // Apple sends this claim as a boolean or as a string.
    if (!email || String(emailVerified) !== 'true') throw refused();
    const memberId = await accountFor(context, email.toLowerCase());
    await db.rows(sql`update members set apple_subject = ${sub} where id = ${memberId}`);
    return memberId;
  }

  return async ({ identityToken, nonce, authorizationCode }) => {
    if (!keys) throw forbidden('Apple sign-in is not set up on this server.');
    const claims = await readClaims(identityToken);
    // The app gives Apple only the nonce's hash, so a stolen token alone signs nobody in.
    if (claims.nonce !== hash('sha256', nonce)) throw refused();

    const known = await db.row(sql`select id from members where apple_subject = ${claims.sub}`);
    const memberId = known?.id ?? (await linkAccount(claims));
    await raise(context, 'signedInWithApple', { memberId, authorizationCode });
    return memberId;
  };
}
