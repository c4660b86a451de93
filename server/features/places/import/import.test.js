import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { after, beforeEach, test } from 'node:test';

import { sql } from '../../../platform/database/index.js';
import { plainPhoto } from '../../../testing/pictures.js';
import { runCli } from '../../../testing/process.js';
import { startTestServer } from '../../../testing/server.js';

const server = await startTestServer();
after(server.stop);
beforeEach(() => server.db.rows(sql`delete from places`));
const inFolder = (name) => path.join(server.settings.DATA_DIR, name);

async function importFile(file, options) {
  server.printed.length = 0;
  await server
    .command('import-places', { file, defaultType: 'beach', ...options })
    .catch(({ message }) => server.printed.push(message));
  return server.printed.join('\n');
}

async function importText(content, options) {
  await fs.writeFile(inFolder('list'), content);
  return importFile(inFolder('list'), options);
}

const stored = async () =>
  (await server.db.rows(sql`select name, type, lat, lng, country_code, time_zone from places order by name`)).map(
    (place) => Object.values(place).join(' '),
  );

const CLEAN = 'id,name,lat,lng,type\n1,Cala Ñ,28.05,-16.6,beach\n2,Sjö,59.33,18.06,hot_spring\n';
const EXPECTED = ['Cala Ñ beach 28.05 -16.6 ES Atlantic/Canary', 'Sjö hot_spring 59.33 18.06 SE Europe/Stockholm'];
const point = (lng, lat, properties) => ({
  type: 'Feature',
  properties,
  geometry: { type: 'Point', coordinates: [lng, lat] },
});

const FORMS = {
  'a clean CSV': CLEAN,
  'a spreadsheet’s CSV':
    '\ufeffOur places;;;;\r\n\r\nID;Name;Latitude;Longitude;Type\r\n1;Cala Ñ;28,05;-16,6;Beach\r\n;;;;\r\n2; Sjö ;59,33;18,06;Hot Spring\r\n',
  GeoJSON: JSON.stringify({
    features: [point(-16.6, 28.05, { name: 'Cala Ñ' }), point(18.06, 59.33, { name: 'Sjö', type: 'hot_spring' })],
  }),
  'an Overpass export': JSON.stringify({
    elements: [
      { type: 'node', id: 1, lat: 28.05, lon: -16.6, tags: { name: 'Cala Ñ', natural: 'beach', nudism: 'yes' } },
      {
        type: 'way',
        id: 1,
        center: { lat: 59.33, lon: 18.06 },
        tags: { name: 'Sjö', natural: 'hot_spring', nudism: 'customary' },
      },
      { type: 'node', id: 2, lat: 41, lon: 2, tags: { name: 'Textile', natural: 'beach', nudism: 'no' } },
    ],
  }),
};

for (const [form, content] of Object.entries(FORMS)) {
  test(`${form} gives the places with their country and zone, once`, async () => {
    assert.match(await importText(content), /2 added/);
    assert.match(await importText(content), /0 added, 0 updated, 2 unchanged/);
    assert.deepEqual(await stored(), EXPECTED);
  });
}

test('a dry run saves nothing, and a second run updates', async () => {
  assert.match(await importText(CLEAN, { dryRun: true }), /Dry run.*2 added/);
  assert.deepEqual(await stored(), []);
  await importText(CLEAN);
  assert.match(await importText(CLEAN.replace('Sjö', 'Sjön')), /0 added, 1 updated, 1 unchanged/);
});

test('each refused row is named with its line and cause, and the rest go in', async () => {
  const report = await importText(
    `${CLEAN}3,Ruined,"4.312.345",2,beach\n4,At sea,0,-30,beach\n5,Odd,41.4,2.1,castle\n`,
  );
  assert.match(report, /line 4: lat "4.312.345": It has thousands separators/);
  assert.match(report, /line 5: .* lies in no country/);
  assert.match(report, /line 6: type "castle"/);
  assert.deepEqual(await stored(), EXPECTED);
});

test('a file that cannot be understood says why', async () => {
  assert.match(await importText(Buffer.from(CLEAN, 'latin1')), /not utf-8 text.*--encoding/);
  assert.match(await importText('Nombre,X,Y\nCala,2,41\n'), /--name/);
});

test('the command line maps columns, filters rows, and adds credited photos from beside the list', async () => {
  await fs.writeFile(inFolder('cala.jpg'), await plainPhoto());
  await fs.writeFile(
    inFolder('playas.csv'),
    'Nombre,X,Y,Nudismo,Foto\nCala,-16.6,28.05,Sí,cala.jpg|../other.jpg\nOtra,2.1,41.4,No,\n',
  );
  const flags = [
    '--name',
    'Nombre',
    '--photos',
    'Foto',
    '--where',
    'Nudismo=Sí,Parcial',
    '--default-type',
    'beach',
    '--credit',
    'A guide',
  ];
  const { output } = await runCli(['import-places', inFolder('playas.csv'), ...flags], server.settings);
  assert.match(output, /outside the folder[^]*1 imported .* 1 skipped/);

  const member = await server.join();
  const [{ credit, media }] = (await member.get('/places')).items;
  assert.deepEqual([credit, media.map((picture) => picture.credit)], ['A guide', ['A guide']]);
  assert.equal((await member.try.get(media[0].url)).status, 200);
});

test('windows-1252 keeps its quotes and dashes', async () => {
  await importText(Buffer.from(CLEAN.replace('Cala Ñ', 'Cap d\x92Or \x96 Sud'), 'latin1'), {
    encoding: 'windows-1252',
  });
  assert.match((await stored())[0], /^Cap d’Or – Sud /);
});

test('a place is known again under another source, and is left alone once confirmed', async () => {
  await importText(CLEAN);
  assert.match(await importText(CLEAN, { source: 'renamed' }), /0 added, 0 updated, 2 unchanged/);
  assert.match(await importText('id,name,lat,lng\n1,Elsewhere,48.1,11.5'), /line 2: its id belongs to Cala Ñ/);
  await server.db.rows(sql`update places set confirmed = true`);
  await importText(CLEAN.replace('Sjö', 'Sjön'));
  assert.deepEqual(await stored(), EXPECTED);
});

if (process.env.SAMPLES_DIR) {
  test('the lists in SAMPLES_DIR give their known results', async () => {
    const sample = (name, options) => importFile(path.join(process.env.SAMPLES_DIR, 'places', name), options);
    const spanish = {
      name: 'Nombre',
      lng: 'X',
      lat: 'Y',
      id: 'Identifica',
      where: [{ column: 'Nudismo', values: ['Sí', 'Parcial', 'Tolerado'] }],
    };
    assert.match(await sample('es-guia-playas.csv', spanish), /Atlantic\/Canary[^]*445 imported/);
    const ruined = await sample('es-guia-playas-excel-semicolon.csv', { ...spanish, where: [] });
    assert.match(ruined, /line 2: .*thousands separators[^]*No row could be imported/);
    assert.match(await sample('se-bathing-waters.geojson', { name: 'NAMN' }), /4 in SE[^]*4 imported/);
    assert.match(await sample('overpass-format-sample.json'), /no nudism tag[^]*0 imported .* 6 skipped/);
  });
}

test('a starter place is updated, not repeated, and keeps its description and a zone that was set by hand', async () => {
  await server.db.rows(sql`
    insert into places (name, type, description, country_code, lat, lng, time_zone, status, created_at)
    values ('Cala N', 'beach', 'Dark sand', 'ES', 28.06, -16.61, 'Europe/Madrid', 'published', ${server.clock.now()})`);
  const list =
    'name,lat,lng,type\nHotel Cala Ñ,28.05,-16.6,resort\nPlaya Cala Ñ,28.05,-16.6,beach\nCala Ñ,28.4,-16.5,beach';
  assert.match(await importText(list), /2 added, 1 updated/);
  assert.match(await importText(list), /0 added, 0 updated, 3 unchanged/);
  assert.deepEqual(await server.db.rows(sql`select name, time_zone from places where description = 'Dark sand'`), [
    { name: 'Playa Cala Ñ', timeZone: 'Europe/Madrid' },
  ]);
});

test('a GeoJSON coordinate that is missing or is no number is named as the file has it', async () => {
  const features = [point(18.06, null, { name: 'Sjö' }), point('east', 59.33, { name: 'Vik' })];
  assert.match(await importText(JSON.stringify({ features })), /feature 1: lat is empty[^]*feature 2: lng "east"/);
});
