import { existsSync } from 'node:fs';
import path from 'node:path';

import fastifyStatic from '@fastify/static';

const WEB_BUILD = path.join(import.meta.dirname, '../../dist/web');
const open = { config: { access: 'public' }, schema: { hide: true } };

export const hasWebBuild = () => existsSync(path.join(WEB_BUILD, 'index.html'));

/** The exported app. Its bundles and assets have hashed names; every other path is a screen. */
export async function serveWebApp(app) {
  await app.register(fastifyStatic, { root: WEB_BUILD, serve: false, preCompressed: true });
  for (const url of ['/', '/app']) app.get(url, open, (_request, reply) => reply.redirect('/app/'));

  app.get('/app/*', open, ({ params }, reply) =>
    /^(_expo\/|assets\/|favicon\.ico$)/.test(params['*'])
      ? reply.sendFile(params['*'], { maxAge: '30d' })
      : reply.sendFile('index.html'),
  );
}
