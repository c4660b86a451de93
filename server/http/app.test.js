import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { startTestServer } from '../testing/server.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

for (const type of ['application/json', 'application/x-www-form-urlencoded']) {
  test(`a call with no body may name ${type} as its type`, async () => {
    const [ana, ben] = [await server.join('Ana'), await server.join('Ben')];
    const bare = (verb, path) => ben.try[verb](path, undefined, { 'content-type': type });
    const request = await ana.post('/requests', { kind: 'friend', toId: ben.id });

    assert.equal((await bare('post', `/requests/${request.id}/accept`)).body.state, 'accepted');
    assert.equal((await bare('put', `/blocks/${ana.id}`)).status, 200);
    assert.equal((await bare('delete', `/blocks/${ana.id}`)).status, 200);
    const { status, body } = await bare('post', '/requests');
    assert.deepEqual([status, Object.keys(body.fields).sort()], [400, ['kind', 'toId']]);
  });
}

test('answers and refusals alike carry the security headers', async () => {
  for (const path of ['/health', '/feed', '/no-such-route']) {
    const { headers } = await fetch(server.url + path);
    assert.match(headers.get('content-security-policy'), /default-src 'self'/, path);
    assert.equal(headers.get('x-content-type-options'), 'nosniff', path);
    assert.equal(headers.get('referrer-policy'), 'no-referrer', path);
  }
});
