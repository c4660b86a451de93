import assert from 'node:assert/strict';
import { test } from 'node:test';

import { countryAt } from '../geography.js';
import { readStarterPlaces } from './load.js';

const places = await readStarterPlaces();

test('each point lies in its country', () => {
  assert.deepEqual(
    places.filter((place) => countryAt(place) !== place.country).map(({ name }) => name),
    [],
  );
});

test('no description states a price, opening hours or legal status', () => {
  const claim = /[€$£]|\b(legal|illegal|official|officially|permitted|free entry|open daily|\d+ ?[ap]m)\b/i;
  assert.deepEqual(
    places.filter(({ description }) => claim.test(description)).map(({ name }) => name),
    [],
  );
});

test('places beside a border have the zone of their own country', () => {
  const zoneOf = (name) => places.find((place) => place.name === name).zone;
  assert.equal(zoneOf('Nida'), 'Europe/Vilnius');
  assert.equal(zoneOf('Buhne 16, Sylt'), 'Europe/Berlin');
  assert.equal(zoneOf('Ada Bojana'), 'Europe/Podgorica');
});
