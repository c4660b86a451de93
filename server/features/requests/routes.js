import { z } from 'zod';

import { id, idParams, pageOf, pageQuery } from '../../../rules/fields.js';
import { requestBody, requestsQuery } from '../../../rules/requests.js';
import { acceptRequest, declineRequest, withdrawRequest } from './answer.js';
import { sendRequest } from './ask.js';
import { endFriendship, friendSchema, listFriends } from './friends.js';
import { listRequests, requestSchema } from './read.js';

const params = idParams;
const response = { 200: requestSchema };
const nothing = { 200: z.object({}) };

export function routes(app, context) {
  app.post(
    '/requests',
    { schema: { summary: 'Ask to be friends or to chat', body: requestBody, response } },
    ({ viewer, body }) => sendRequest(context, viewer, body),
  );

  app.get(
    '/requests',
    { schema: { summary: 'Waiting requests', querystring: requestsQuery, response: { 200: pageOf(requestSchema) } } },
    ({ viewer, query }) => listRequests(context, viewer, query),
  );

  app.post('/requests/:id/accept', { schema: { summary: 'Accept a request', params, response } }, (request) =>
    acceptRequest(context, request.viewer, request.params.id),
  );

  app.post('/requests/:id/decline', { schema: { summary: 'Decline, silently', params, response } }, (request) =>
    declineRequest(context, request.viewer, request.params.id),
  );

  app.delete(
    '/requests/:id',
    { schema: { summary: 'Withdraw a request', params, response: nothing } },
    async ({ viewer, params }) => {
      await withdrawRequest(context, viewer, params.id);
      return {};
    },
  );

  app.get(
    '/friends',
    { schema: { summary: 'Your friends', querystring: pageQuery, response: { 200: pageOf(friendSchema) } } },
    ({ viewer, query }) => listFriends(context, viewer, query),
  );

  app.delete(
    '/friends/:memberId',
    { schema: { summary: 'End a friendship', params: z.object({ memberId: id }), response: nothing } },
    async ({ viewer, params }) => {
      await endFriendship(context, viewer.id, params.memberId);
      return {};
    },
  );
}
