import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { test } from 'node:test';

import { plainPhoto } from '../../testing/pictures.js';
import { startTestServer } from '../../testing/server.js';

test('while the S3-protocol store fails, files get a 503 and the rest works', async (t) => {
  let status = 200;
  const store = http.createServer((request, response) => {
    request.resume().on('end', () => response.writeHead(status).end());
  });
  await once(store.listen(0, '127.0.0.1'), 'listening');
  const S3_URL = `http://key:secret@127.0.0.1:${store.address().port}/media`;
  const server = await startTestServer({ env: { S3_URL, LOG_LEVEL: 'silent' } });
  t.after(() => server.stop().then(() => store.close().closeAllConnections()));
  const ana = await server.join('Ana');
  const photo = await plainPhoto();
  const { url } = await ana.upload(photo);

  const statuses = async () =>
    [await ana.try.upload(photo), await ana.try.get(url), await ana.try.get('/feed')].map((answer) => answer.status);
  for (status of [500, 507]) assert.deepEqual(await statuses(), [503, 503, 200]);
  status = 200;
  assert.ok((await ana.upload(photo)).id);
});
