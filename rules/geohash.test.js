import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { cellsAround, geohashOf } from './geohash.js';
import { NEARBY_BANDS } from './people.js';
import { profilePatch } from './profile.js';

const point = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});

test('known points get their known cells', () => {
  assert.equal(geohashOf({ lat: 42.605, lng: -5.603 }), 'ezs42');
  assert.equal(geohashOf({ lat: 57.64911, lng: 10.40744 }), 'u4pru');
  assert.equal(geohashOf({ lat: 0, lng: 0 }), 's0000');
  assert.equal(geohashOf({ lat: -90, lng: -180 }), '00000');
});

test('every point on Earth gets a cell that the server accepts', () => {
  fc.assert(fc.property(point, (where) => profilePatch.safeParse({ approxGeohash: geohashOf(where) }).success));
});

test('a ring holds the eight neighbours, crosses the date line and stops at the pole', () => {
  const neighbours = ['ezefp', 'ezefr', 'ezefx', 'ezs40', 'ezs41', 'ezs42', 'ezs43', 'ezs48', 'ezs49'];
  assert.deepEqual(cellsAround('ezs42', 1).sort(), neighbours);
  const [west, east] = [179.99, -179.99].map((lng) => geohashOf({ lat: -16.8, lng }));
  assert.ok(cellsAround(west, 1).includes(east));
  assert.equal(cellsAround(geohashOf({ lat: 90, lng: 0 }), 1).length, 6);
});

test('each band of Nearby holds the one before it, so nobody is listed twice', () => {
  fc.assert(
    fc.property(point, (where) => {
      const bands = Object.values(NEARBY_BANDS).map(({ length, rings }) =>
        cellsAround(geohashOf(where).slice(0, length), rings),
      );
      return bands
        .slice(1)
        .every((outer, index) => bands[index].every((cell) => outer.some((wider) => cell.startsWith(wider))));
    }),
  );
});
