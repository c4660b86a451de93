import { addMinutes } from 'date-fns/addMinutes';
import { importPKCS8, SignJWT } from 'jose';

import { sql } from '../../platform/database/index.js';
import { APPLE_ISSUER } from '../auth/apple.js';

async function callApple({ config: { apple }, clock }, path, fields) {
  const secret = await new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: apple.keyId })
    .setIssuer(apple.teamId)
    .setSubject(apple.clientId)
    .setAudience(APPLE_ISSUER)
    .setIssuedAt(clock.now())
    .setExpirationTime(addMinutes(clock.now(), 5))
    .sign(await importPKCS8(apple.privateKey, 'ES256'));

  const response = await fetch(new URL(path, apple.url), {
    method: 'POST',
    body: new URLSearchParams({ client_id: apple.clientId, client_secret: secret, ...fields }),
    signal: AbortSignal.timeout(5000),
  });
  if (!response.ok) throw new Error(`Apple answered ${response.status} to ${path}`);
  return response;
}

export async function keepAppleToken(context, { memberId, authorizationCode: code }) {
  if (!code) return;
  try {
    const answer = await (await callApple(context, '/auth/token', { code, grant_type: 'authorization_code' })).json();
    await context.db.rows(sql`
      insert into apple_tokens (refresh_token, member_id) values (${answer.refresh_token}, ${memberId})
      on conflict do nothing`);
  } catch (error) {
    // The identity token has already proved who this is.
    context.log.warn({ err: error }, 'could not get a token to revoke later');
  }
}

export const releaseAppleTokens = ({ db }, { memberId }) =>
  db.rows(sql`update apple_tokens set member_id = null where member_id = ${memberId}`);

export async function revokeAppleTokens(context) {
  const { db, config } = context;
  if (!config.apple) return;
  const tokens = await db.column(
    sql`select refresh_token from apple_tokens where member_id is null order by random() limit 20`,
  );
  // One that Apple refuses is tried again later, and does not hold up the others.
  await Promise.all(
    tokens.map((token) =>
      callApple(context, '/auth/revoke', { token, token_type_hint: 'refresh_token' }).then(
        () => db.rows(sql`delete from apple_tokens where refresh_token = ${token}`),
        (error) => context.log.warn({ err: error }, 'could not revoke an Apple token'),
      ),
    ),
  );
}
