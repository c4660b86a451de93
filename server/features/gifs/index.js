import { z } from 'zod';

import { pageOf, pageQuery } from '../../../rules/fields.js';
import { gifId, mediaQuery, newGif } from '../../../rules/media.js';
import { text } from '../../../rules/text.js';
import { gifSchema } from './card.js';
import { addGif, listBuiltInGifs, retireGif, searchGifs, sendGif } from './library.js';

const params = z.object({ id: gifId });
const search = pageQuery.extend({
  q: text({ max: 100 }).default(''),
  limit: pageQuery.shape.limit.unwrap().default(50),
});
const forModerators = { access: 'moderator' };

function routes(app, context) {
  app.get(
    '/gifs',
    { schema: { summary: 'Search the GIF library', querystring: search, response: { 200: pageOf(gifSchema) } } },
    ({ query }) => searchGifs(context, query),
  );

  app.get('/gifs/:id', { schema: { summary: 'A GIF’s file', params, querystring: mediaQuery } }, (request, reply) =>
    sendGif(context, request, reply),
  );

  app.post(
    '/gifs',
    {
      config: forModerators,
      schema: { summary: 'Add an upload to the GIF library', body: newGif, response: { 200: gifSchema } },
    },
    ({ viewer, body }) => addGif(context, viewer, body),
  );

  app.delete(
    '/gifs/:id',
    {
      config: forModerators,
      schema: { summary: 'Take a GIF out of the search', params, response: { 200: z.object({ ok: z.boolean() }) } },
    },
    ({ viewer, params }) => retireGif(context, viewer, params.id),
  );
}

export const gifs = { routes, on: { started: listBuiltInGifs } };
