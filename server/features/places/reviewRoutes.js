import { z } from 'zod';

import { idParams, instant, pageOf, pageQuery } from '../../../rules/fields.js';
import { placeDecisionBody, placePatch } from '../../../rules/places.js';
import { mediaSchema } from '../media/attachments.js';
import { placeSchema, readPlace } from './directory.js';
import { editPlace, removePlace, restorePlace } from './editing.js';
import { decideOffer, decideSuggestion, listOffers, listRemoved, listSuggestions } from './review.js';

const config = { access: 'moderator' };
const person = z.object({ id: z.string(), displayName: z.string() }).nullable();

const suggestionSchema = placeSchema
  .pick({ id: true, name: true, type: true, description: true, countryCode: true, lat: true, lng: true })
  .extend({ suggestedBy: person, createdAt: instant });
const removedSchema = placeSchema.pick({ id: true, name: true, type: true, countryCode: true });
const offerSchema = z.object({
  id: z.string(),
  placeId: z.string(),
  placeName: z.string(),
  media: mediaSchema,
  offeredBy: person,
  createdAt: instant,
});

const QUEUES = [
  {
    path: '/moderation/places',
    what: 'suggested place',
    schema: suggestionSchema,
    list: listSuggestions,
    decide: decideSuggestion,
  },
  { path: '/moderation/gallery', what: 'offered picture', schema: offerSchema, list: listOffers, decide: decideOffer },
];

export function reviewRoutes(app, context) {
  for (const { path, what, schema, list, decide } of QUEUES) {
    app.get(
      path,
      {
        config,
        schema: {
          summary: `Each waiting ${what}, oldest first`,
          querystring: pageQuery,
          response: { 200: pageOf(schema) },
        },
      },
      ({ query }) => list(context, query),
    );
    app.post(
      `${path}/:id/decision`,
      { config, schema: { summary: `Approve or reject one ${what}`, params: idParams, body: placeDecisionBody } },
      async ({ viewer, params, body }) => {
        await decide(context, viewer, params.id, body);
        return {};
      },
    );
  }

  app.patch(
    '/places/:id',
    { config, schema: { summary: 'Edit a place', params: idParams, body: placePatch, response: { 200: placeSchema } } },
    async ({ viewer, params, body }) => {
      await editPlace(context, viewer, params.id, body);
      return readPlace(context, viewer, params.id);
    },
  );

  app.delete(
    '/places/:id',
    { config, schema: { summary: 'Take a place out of the directory', params: idParams } },
    async ({ viewer, params }) => {
      await removePlace(context, viewer, params.id);
      return {};
    },
  );

  app.get(
    '/moderation/removed-places',
    {
      config,
      schema: {
        summary: 'Places that a moderator took out',
        querystring: pageQuery,
        response: { 200: pageOf(removedSchema) },
      },
    },
    ({ query }) => listRemoved(context, query),
  );

  app.post(
    '/moderation/places/:id/restore',
    { config, schema: { summary: 'Put a removed place back', params: idParams } },
    async ({ viewer, params }) => {
      await restorePlace(context, viewer, params.id);
      return {};
    },
  );
}
