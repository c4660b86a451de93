import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { after, test } from 'node:test';

import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import sharp from 'sharp';

import { PHOTO_SIZES } from '../../../rules/media.js';
import { plainClip } from '../../testing/clips.js';
import { animatedPhoto, plainPhoto } from '../../testing/pictures.js';
import { startTestServer } from '../../testing/server.js';

const server = await startTestServer();
after(() => server.stop());
const ana = await server.join('Ana');

const LOCATION = '+51.5090-000.1337/';
const EXIF = { IFD0: { Make: 'Secretcam' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } };
const HEIC = new URL('../../testing/fixtures/gradient-with-location.heic', import.meta.url);

const openClip = (bytes) => new Input({ formats: ALL_FORMATS, source: new BufferSource(bytes) });
const factsOf = async (media, size = 'full') => sharp(await ana.get(`${media.url}?size=${size}`)).metadata();

async function assertStoredWithoutMetadata(media) {
  const { files } = server.context;
  const keys = (await files.keys()).filter((key) => key.startsWith(media.id));
  assert.equal(keys.length, media.kind === 'photo' ? 3 : 1);
  for (const key of keys) {
    const stored = await buffer(await files.read(key));
    if (media.kind === 'photo') {
      const { format, exif, xmp, iptc, orientation } = await sharp(stored).metadata();
      assert.deepEqual([format, exif, xmp, iptc, orientation], ['webp', undefined, undefined, undefined, undefined]);
    } else {
      assert.doesNotMatch(stored.toString('latin1'), /[+-]\d{2}\.\d{3,}[+-]\d{3}\.\d{3,}|ISO6709|©xyz/);
    }
  }
}

for (const format of ['jpeg', 'png', 'webp']) {
  test(`no stored size of a ${format} photo holds its location`, async () => {
    const photo = await plainPhoto({ shape: (image) => image.withExif(EXIF).toFormat(format) });
    assert.ok(photo.includes('Secretcam'));
    await assertStoredWithoutMetadata(await ana.upload(photo));
  });
}

test('a HEIC photo becomes one that browsers show, without its location', async () => {
  const photo = await fs.readFile(HEIC);
  assert.ok(photo.includes('Secretcam'));
  const media = await ana.upload(photo);
  assert.deepEqual([media.width, media.height], [128, 96]);
  await assertStoredWithoutMetadata(media);
});

test('a photo taken sideways is served upright', async () => {
  const shape = (image) => image.withMetadata({ orientation: 6 });
  const media = await ana.upload(await plainPhoto({ width: 400, height: 300, shape }));
  const { width, height } = await factsOf(media);
  assert.deepEqual([media.width, media.height, width, height], [300, 400, 300, 400]);
});

test('a large photo comes in three sizes with a placeholder, and a small one is not enlarged', async () => {
  const large = await ana.upload(await plainPhoto({ width: 3000, height: 1500 }));
  const small = await ana.upload(await plainPhoto({ width: 40, height: 20 }));
  for (const [size, side] of Object.entries(PHOTO_SIZES)) {
    assert.equal((await factsOf(large, size)).width, side);
    assert.equal((await factsOf(small, size)).width, 40);
  }
  assert.equal((await sharp(Buffer.from(large.placeholder.split(',')[1], 'base64')).metadata()).width, 20);
  assert.equal(large.moderation, 'pending');
});

test('grey, 16-bit and CMYK photos keep their shade', async () => {
  const shapes = [
    (image) => image.toColourspace('b-w'),
    (image) => image.toColourspace('rgb16').png(),
    (image) => image.toColourspace('grey16').png(),
    (image) => image.toColourspace('cmyk'),
  ];
  for (const shape of shapes) {
    const media = await ana.upload(await plainPhoto({ background: '#808080', shape }));
    const { channels } = await sharp(await ana.get(media.url)).stats();
    for (const { mean } of channels.slice(0, 3)) assert.ok(Math.abs(mean - 128) < 16, `${shape}: ${mean}`);
  }
});

test('an animated GIF stays animated in every size', async () => {
  const media = await ana.upload(await animatedPhoto());
  assert.deepEqual([media.kind, media.width, media.height], ['photo', 32, 32]);
  for (const size of Object.keys(PHOTO_SIZES)) assert.deepEqual((await factsOf(media, size)).delay, [80, 80, 80]);
});

for (const quickTime of [false, true]) {
  test(`${quickTime ? 'a MOV' : 'an MP4'} clip loses its location and stays upright`, async () => {
    const clip = await plainClip({ seconds: 3, rotation: 90, quickTime, tags: { raw: { '©xyz': LOCATION } } });
    assert.ok(clip.includes(LOCATION));
    const media = await ana.upload(clip);
    assert.deepEqual([media.kind, media.width, media.height, media.durationSec], ['video', 48, 64, 3]);
    await assertStoredWithoutMetadata(media);

    const track = await openClip(await ana.get(media.url)).getPrimaryVideoTrack();
    assert.equal(await track.getRotation(), 90);
    assert.equal((await track.computePacketStats()).packetCount, 4);
  });
}

const samples = process.env.SAMPLES_DIR && path.join(process.env.SAMPLES_DIR, 'media');
for (const name of samples ? await fs.readdir(samples) : []) {
  test(`the sample ${name} is accepted and stored without metadata`, async () => {
    const original = await fs.readFile(path.join(samples, name));
    const media = await ana.upload(original);
    await assertStoredWithoutMetadata(media);

    if (media.kind === 'video') {
      const [given, served] = [openClip(original), openClip(await ana.get(media.url))];
      const rotationOf = async (clip) => (await clip.getPrimaryVideoTrack()).getRotation();
      assert.equal(await rotationOf(served), await rotationOf(given));
      assert.equal((await served.getAudioTracks()).length, (await given.getAudioTracks()).length);
    } else {
      const { autoOrient, pages } = await sharp(original).metadata();
      assert.ok(Math.abs(media.width / media.height - autoOrient.width / autoOrient.height) < 0.01);
      assert.ok(media.width <= autoOrient.width);
      assert.equal((await factsOf(media)).pages > 1, pages > 1);
    }
  });
}
