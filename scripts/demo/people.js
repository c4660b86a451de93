import { geohashOf } from '../../rules/geohash.js';

const HOME = { lat: 52.52, lng: 13.4 };
const KM_PER_DEGREE = 111;

/** By their place in the cast: how far north of the first member each lives. Some fall in every band of Nearby. */
const KM_FROM_HOME = { 0: 0, 1: 2, 2: 4, 3: 0, 4: 14, 6: 17, 7: 38, 9: 42, 10: 3, 13: 150, 16: 160 };

/** None of these hides from the first member, and they fall to those whom the other seeds need least. */
const PRIVACY = {
  19: { hideFromSingleMen: true },
  22: { hideFromCouples: true, requestsFrom: 'verified' },
  23: { showActivity: false, readReceipts: false },
};

export async function seedPeople({ members }) {
  for (const [index, km] of Object.entries(KM_FROM_HOME)) {
    const approxGeohash = geohashOf({ ...HOME, lat: HOME.lat + km / KM_PER_DEGREE });
    await members[index].patch('/me/profile', { showInNearby: true, approxGeohash });
  }
  for (const [index, choices] of Object.entries(PRIVACY)) await members[index].patch('/me/profile', choices);
  await members[0].put(`/blocks/${members.at(-1).id}`);
}
