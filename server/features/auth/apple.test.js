import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';
import { after, test } from 'node:test';

import { exportJWK, exportPKCS8, generateKeyPair, jwtVerify, SignJWT } from 'jose';

import { createClient } from '../../testing/client.js';
import { startTestServer } from '../../testing/server.js';

const appleKeys = await generateKeyPair('RS256');
const ourKeys = await generateKeyPair('ES256', { extractable: true });

// A stand-in for Apple's key set and token endpoints.
const revoked = [];
const apple = http.createServer(async (request, response) => {
  const form = Object.fromEntries(new URLSearchParams(await text(request)));
  if (request.url === '/auth/revoke') revoked.push(form);
  const keys = [{ ...(await exportJWK(appleKeys.publicKey)), kid: 'apple', alg: 'RS256' }];
  response.end(JSON.stringify(request.url === '/auth/keys' ? { keys } : { refresh_token: `for-${form.code}` }));
});
await once(apple.listen(0, '127.0.0.1'), 'listening');

const server = await startTestServer({
  env: {
    APPLE_URL: `http://127.0.0.1:${apple.address().port}`,
    APPLE_CLIENT_ID: 'app.example',
    APPLE_TEAM_ID: 'TEAM',
    APPLE_KEY_ID: 'KEY',
    APPLE_PRIVATE_KEY: await exportPKCS8(ourKeys.privateKey),
  },
});
after(async () => {
  await server.stop();
  apple.close();
});

async function signIn({ key = appleKeys.privateKey, authorizationCode, ...claims } = {}) {
  const identityToken = await new SignJWT({
    iss: 'https://appleid.apple.com',
    aud: 'app.example',
    sub: 'apple-user',
    exp: Math.floor(server.clock.now() / 1000) + 600,
    nonce: hash('sha256', 'fresh'),
    email: 'Robin@example.com',
    email_verified: 'true',
    ...claims,
  })
    .setProtectedHeader({ alg: 'RS256', kid: 'apple' })
    .sign(key);
  const { status, body } = await server.visitor.try.post('/auth/apple', {
    identityToken,
    nonce: 'fresh',
    authorizationCode,
  });
  return { status, member: createClient(server, body.token) };
}

test('an Apple account opens the account with its address, and keeps it when the address changes', async () => {
  const { id } = await server.signIn('robin@example.com');
  assert.equal((await (await signIn()).member.get('/me')).id, id);
  assert.equal((await (await signIn({ email: 'new@example.com' })).member.get('/me')).id, id);
});

test('signature, issuer, audience, expiry, nonce and a verified address are all checked', async () => {
  const faults = [
    { key: (await generateKeyPair('RS256')).privateKey },
    { iss: 'https://example.com' },
    { aud: 'another.app' },
    { exp: 1 },
    { nonce: hash('sha256', 'stale') },
    { nonce: undefined },
    { sub: 'someone-else', email_verified: 'false' },
  ];
  for (const fault of faults) assert.equal((await signIn(fault)).status, 401, Object.keys(fault).join());
});

test('deleting the account revokes its Apple token, once', async () => {
  const { member } = await signIn({ sub: 'leaver', email: 'leaver@example.com', authorizationCode: 'code1' });
  await server.sweep();
  assert.deepEqual(revoked, []);

  await member.delete('/me');
  await server.sweep();
  await server.sweep();
  assert.deepEqual(
    revoked.map(({ token }) => token),
    ['for-code1'],
  );
  const expected = { issuer: 'TEAM', subject: 'app.example', audience: 'https://appleid.apple.com' };
  await jwtVerify(revoked[0].client_secret, ourKeys.publicKey, expected);
});
