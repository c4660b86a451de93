import { idParams, pageOf, pageQuery } from '../../../rules/fields.js';
import { peopleQuery } from '../../../rules/people.js';
import { memberSchema } from '../members/card.js';
import { listedPersonSchema } from './listing.js';
import { listMutualFriends, profileSchema, readProfile } from './memberProfile.js';
import { searchMembers } from './search.js';
import { SEGMENTS } from './segments.js';

export function routes(app, context) {
  app.get(
    '/members',
    {
      schema: {
        summary: 'Search members by name or username, or list a segment of People',
        querystring: peopleQuery,
        response: { 200: pageOf(listedPersonSchema) },
      },
    },
    ({ viewer, query }) => (query.q ? searchMembers : SEGMENTS[query.segment])(context, viewer, query),
  );

  app.get(
    '/members/:id',
    { schema: { summary: 'A member’s profile', params: idParams, response: { 200: profileSchema } } },
    ({ viewer, params }) => readProfile(context, viewer, params.id),
  );

  app.get(
    '/members/:id/mutual-friends',
    {
      schema: {
        summary: 'The friends you share with a member',
        params: idParams,
        querystring: pageQuery,
        response: { 200: pageOf(memberSchema) },
      },
    },
    ({ viewer, params, query }) => listMutualFriends(context, viewer, params.id, query),
  );
}
