import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import { version } from '../version.js';

export async function describeRoutes(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Community API', version },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform(route) {
      const { schema, url } = jsonSchemaTransform(route);
      const { access = 'member' } = route.route.config ?? {};
      return { url, schema: { ...schema, 'x-access': access, security: access === 'public' ? [] : [{ token: [] }] } };
    },
  });
  app.get('/openapi.json', { config: { access: 'public' }, schema: { summary: 'This document' } }, () => app.swagger());
}
