import { z } from 'zod';

import { profilePatch, setupBody, username } from '../../../rules/profile.js';
import { accountSchema, readAccount } from './account.js';
import { completeSetup, editProfile, isUsernameFree } from './profile.js';

const config = { access: 'account' };
const response = { 200: accountSchema };

export function routes(app, context) {
  app.get('/me', { config, schema: { summary: 'Your account and its gate', response } }, ({ viewer }) =>
    readAccount(context, viewer.id),
  );

  app.put(
    '/me/profile',
    { config, schema: { summary: 'Finish Setup', body: setupBody, response } },
    async ({ viewer, body }) => {
      await completeSetup(context, viewer, body);
      return readAccount(context, viewer.id);
    },
  );

  app.patch(
    '/me/profile',
    { config, schema: { summary: 'Edit your profile or privacy choices', body: profilePatch, response } },
    async ({ viewer, body }) => {
      await editProfile(context, viewer, body);
      return readAccount(context, viewer.id);
    },
  );

  app.get(
    '/me/username-check',
    {
      config: { ...config, allowance: 'usernameChecks' },
      schema: {
        summary: 'Whether you can take a username',
        querystring: z.object({ username }),
        response: { 200: z.object({ available: z.boolean() }) },
      },
    },
    async ({ viewer, query }) => ({ available: await isUsernameFree(context, viewer, query.username) }),
  );
}
