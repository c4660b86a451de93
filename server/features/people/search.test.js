import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { HIDE_TOGGLES } from '../../../rules/profile.js';
import { idsOf, walk } from '../../testing/reading.js';
import { startTestServer } from '../../testing/server.js';

const server = await startTestServer();
after(server.stop);

const seeker = await server.join('Seeker');
const search = async (q, viewer = seeker) => idsOf(await viewer.get(`/members?${new URLSearchParams({ q })}`));

test('search ignores case, accents, spacing and a leading @', async () => {
  const zoe = await server.join('Zoë Åström', { username: 'dunewalker' });
  const typed = ['zoe', 'ZOË', 'zoe\u0308', 'astrom', ' Zoe   As ', 'zo', 'å', '@DuneWalker', '＠dune', 'walk'];
  for (const q of typed) assert.deepEqual(await search(q), [zoe.id], q);
  const [olga, jurgen] = [await server.join('Ольга', { username: 'olga' }), await server.join('Jorgen Weiß')];
  assert.deepEqual(await search('ОЛЬ'), [olga.id]);
  assert.deepEqual(await search('Jørgen weiss'), [jurgen.id]);
});

test('%, _ and \\ are text, also when typed full-width', async () => {
  const percent = await server.join('100% Sun', { username: 'allsun' });
  const underscore = await server.join('Sea', { username: 'sea_air' });
  await server.join('Sea', { username: 'seaxair' });
  for (const q of ['%', '％', '0% s']) assert.deepEqual(await search(q), [percent.id], q);
  assert.deepEqual(await search('sea_'), [underscore.id]);
  for (const q of ['s%r', '___', '\\', 'sea\\', 'sea＼', '@', '\u0308']) assert.deepEqual(await search(q), [], q);
});

test('the exact username comes first, and paging gives each match once', async () => {
  const joined = [];
  for (const username of ['a_heron', 'heron_b', 'heron', 'heron2', 'zz_bird']) {
    joined.push(await server.join('Grey Heron', { username }));
  }
  const { items } = await walk(seeker, '/members?q=heron');
  assert.deepEqual(
    items.map(({ username }) => username),
    ['heron', 'heron2', 'heron_b', 'a_heron', 'zz_bird'],
  );
});

test('each hide toggle hides from its own account type alone, in search, lists and by id', async () => {
  const viewers = {};
  for (const accountType of Object.values(HIDE_TOGGLES)) {
    viewers[accountType] = await server.join('Viewer', { accountType });
    await viewers[accountType].patch('/me/profile', { showInNearby: true, approxGeohash: 'u33db' });
  }
  const shy = await server.join('Shy');
  await shy.patch('/me/profile', { showInNearby: true, approxGeohash: 'u33db' });

  for (const [toggle, hiddenType] of Object.entries(HIDE_TOGGLES)) {
    await shy.patch('/me/profile', { [toggle]: true });
    for (const [accountType, viewer] of Object.entries(viewers)) {
      const sees = accountType !== hiddenType;
      for (const query of [`q=${shy.username}`, 'q=hy_', 'segment=active', 'segment=new', 'segment=nearby']) {
        const listed = idsOf(await viewer.get(`/members?limit=100&${query}`)).includes(shy.id);
        assert.equal(listed, sees, `${toggle}, ${accountType}, ${query}`);
      }
      assert.equal((await viewer.try.get(`/members/${shy.id}`)).status, sees ? 200 : 404);
    }
    await shy.patch('/me/profile', { [toggle]: false });
  }
});

test('the blocked, the reported, the unpaid and the lapsed are left out', async () => {
  const [blocked, blocker, reported] = [
    await server.join('Lark'),
    await server.join('Lark'),
    await server.join('Lark'),
  ];
  const [lapsing, staying] = [await server.join('Lark', { plan: 'weekly' }), await server.join('Lark')];
  await server.join('Lark', { plan: null });
  assert.equal((await search('lark')).length, 5);

  await seeker.put(`/blocks/${blocked.id}`);
  await blocker.put(`/blocks/${seeker.id}`);
  await seeker.post('/reports', { targetType: 'user', targetId: reported.id, reason: 'other' });
  assert.deepEqual(await search('lark'), [lapsing.id, staying.id]);
  server.clock.advance({ days: 11 });
  assert.deepEqual(await search('lark'), [staying.id]);
});

test('two who ask for one username at once in different case get one winner, and look-alikes are refused', async () => {
  const rivals = [await server.join('One'), await server.join('Two')];
  const answers = await Promise.all(
    ['Sunny', 'sunny'].map((username, index) => rivals[index].try.patch('/me/profile', { username })),
  );
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
  for (const username of ['sunn\u0443', 'sun\u200bny']) {
    assert.equal((await seeker.try.patch('/me/profile', { username })).status, 400);
  }
  assert.deepEqual(await search('SUNNY'), [answers.find(({ status }) => status === 200).body.id]);
});

test('malformed terms and cursors are refused', async () => {
  const cursor = (key) => Buffer.from(JSON.stringify(key)).toString('base64url');
  const queries = [
    'q=%00',
    `q=${'a'.repeat(61)}`,
    'segment=hot',
    `q=a&cursor=${cursor([0, '\0'])}`,
    `segment=active&cursor=${cursor([-1, seeker.id])}`,
    `segment=new&cursor=${cursor(['0000-01-01T00:00:00Z', seeker.id])}`,
  ];
  for (const query of queries) assert.equal((await seeker.try.get(`/members?${query}`)).status, 400, query);
});
