import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { after, test } from 'node:test';

import sharp from 'sharp';

import { animatedPhoto } from '../../testing/pictures.js';
import { startTestServer } from '../../testing/server.js';
import { CATALOGUE } from './catalogue.js';

const server = await startTestServer();
after(() => server.stop());
const ana = await server.join('Ana');

const search = async (q) => (await ana.get(`/gifs?${new URLSearchParams({ q, limit: 100 })}`)).items;
const titlesOf = async (q) => (await search(q)).map(({ title }) => title);

test('a new server has at least 40 GIFs, each reached once by paging', async () => {
  const ids = [];
  for (let page = { next: '' }; page.next !== null; ids.push(...page.items.map(({ id }) => id))) {
    page = await ana.get(`/gifs?limit=15&cursor=${page.next}`);
  }
  assert.ok(ids.length >= 40);
  assert.deepEqual(
    ids,
    CATALOGUE.map(({ id }) => id),
  );
});

test('every GIF has its artwork, and every motion moves', async () => {
  const { icons } = createRequire(import.meta.url)('@iconify-json/fluent-emoji-flat/icons.json');
  assert.deepEqual(
    CATALOGUE.filter(({ id }) => !icons[id]),
    [],
  );

  for (const id of new Map(CATALOGUE.map(({ motion, id }) => [motion, id])).values()) {
    const { format, width, height, pages, loop } = await sharp(await ana.get(`/gifs/${id}`)).metadata();
    assert.deepEqual([format, width, height, pages, loop], ['webp', 200, 200, 20, 0]);
  }
});

test('search matches the start of every word, ignoring case and accents', async () => {
  assert.deepEqual(await titlesOf('THÁNK'), ['Thank you']);
  assert.deepEqual(await titlesOf('sun prot'), ['Sunscreen']);
  assert.deepEqual(await titlesOf('hank'), []);
});

test('GIFs are for members only', async () => {
  const unpaid = await server.join('Ben', { plan: null });
  for (const path of ['/gifs', '/gifs/sun']) {
    const answers = await Promise.all([server.visitor, unpaid, ana].map((viewer) => viewer.try.get(path)));
    assert.deepEqual(
      answers.map(({ status }) => status),
      [401, 403, 200],
    );
  }
  assert.equal((await ana.try.get('/gifs/unknown')).status, 404);
});

test('only a moderator adds a GIF, which comes first and outlives their account', async () => {
  const moderator = await server.joinAsModerator();
  const add = async (member) =>
    member.try.post('/gifs', {
      mediaId: (await member.upload(await animatedPhoto())).id,
      title: 'Pétanque',
      keywords: 'boules',
    });
  assert.equal((await add(ana)).status, 403);
  const { body: gif } = await add(moderator);
  assert.deepEqual(await search('petanque boul'), [gif]);
  assert.deepEqual((await search(''))[0], gif);

  await moderator.delete('/me');
  server.clock.advance({ days: 31 });
  await server.sweep();
  assert.equal((await sharp(await ana.get(gif.url)).metadata()).pages, 3);
});

test('a removed GIF leaves the search for good, and old messages can still show it', async () => {
  const moderator = await server.joinAsModerator();
  assert.equal((await ana.try.delete('/gifs/crab')).status, 403);
  assert.deepEqual(await titlesOf('crab'), ['Crab']);
  await moderator.delete('/gifs/crab');
  await server.restart();
  assert.deepEqual(await titlesOf('crab'), []);
  assert.equal((await ana.try.get('/gifs/crab')).status, 200);
});
