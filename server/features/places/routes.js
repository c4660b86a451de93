import { z } from 'zod';

import { idParams, pageOf, pageQuery } from '../../../rules/fields.js';
import { countryCode, placeBody } from '../../../rules/places.js';
import { indexSchema, listPlaces, placeSchema, readIndex, readPlace } from './directory.js';
import { addPlace } from './editing.js';

const onePlace = { 200: placeSchema };

export function directoryRoutes(app, context) {
  app.get(
    '/places',
    {
      schema: {
        summary: 'Published places, newest first',
        querystring: pageQuery.extend({ country: countryCode.optional() }),
        response: { 200: pageOf(placeSchema) },
      },
    },
    ({ viewer, query }) => listPlaces(context, viewer, query),
  );

  app.get(
    '/places/index',
    {
      schema: {
        summary: 'Every place in brief, for sorting by distance on the device',
        querystring: z.object({ version: z.string().max(64).optional() }),
        response: { 200: indexSchema },
      },
    },
    ({ viewer, query }) => readIndex(context, viewer, query.version),
  );

  app.get('/places/:id', { schema: { summary: 'A place', params: idParams, response: onePlace } }, (request) =>
    readPlace(context, request.viewer, request.params.id),
  );

  app.post(
    '/places',
    { schema: { summary: 'Suggest a place or, as a moderator, publish one', body: placeBody, response: onePlace } },
    async ({ viewer, body }) => readPlace(context, viewer, await addPlace(context, viewer, body)),
  );
}
