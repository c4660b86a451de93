import { randomUUID } from 'node:crypto';

import { drawClip, drawLandscape } from './drawings.js';

const FICTIONAL = [
  [
    'Demo Cove',
    'beach',
    43.29,
    3.53,
    'A fictional beach, with drawn pictures and a clip. Soft sand and shallow water.',
  ],
  ['Demo Pines', 'campground', 52.33, 13.62, 'A fictional campground, with drawn pictures. Shady pitches by a lake.'],
  [
    'Demo Springs',
    'hot_spring',
    47.05,
    15.9,
    'A fictional hot spring, with drawn pictures. Three warm pools in a wood.',
  ],
];

const REVIEWS = [
  [5, 'Calm, friendly and spotless. A good choice for a first visit.'],
  [4, 'Lovely in the morning. Bring your own shade.'],
  [5, ''],
];

export async function seedPlaces(demo) {
  const { moderator, members } = demo;
  const real = (await moderator.get('/places?limit=20')).items;

  for (const [index, [name, type, lat, lng, description]] of FICTIONAL.entries()) {
    const place = await moderator.post('/places', { name, type, lat, lng, description });
    const path = `/places/${place.id}`;
    const pictures = [0, 1, 2].map((number) => drawLandscape(index * 3 + number, { type, width: 900, height: 1200 }));
    for (const picture of index === 0 ? [...pictures, drawClip(1)] : pictures) {
      const { id: mediaId } = await moderator.upload(await picture);
      await moderator.post(`${path}/gallery`, { mediaId, credit: 'Drawn for the demo' });
    }

    const visitors = members.slice(1 + index * 3);
    for (const [turn, [rating, text]] of REVIEWS.entries()) {
      await visitors[turn].put(`${path}/rating`, { rating, text });
      await visitors[turn].put(`${path}/drop-in`, { when: ['now', 'today', 'weekend'][turn] });
    }
    await visitors[3].post(`${path}/comments`, { clientId: randomUUID(), text: 'Is it easy to reach without a car?' });
    demo.places.push(place);
  }
  demo.places.push(...real);

  const suggestion = {
    name: 'Demo Lake',
    type: 'beach',
    countryCode: 'DE',
    description: 'A fictional lake, ten minutes north of a fictional village.',
  };
  await members[7].post('/places', suggestion);
}
