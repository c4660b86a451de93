import { admit, tokenOf } from '../features/auth/admission.js';
import { spend } from '../platform/allowances.js';

const READS = new Set(['GET', 'HEAD']);

/**
 * Every route needs a member whose gate is open, unless its `config.access` says otherwise:
 * `public`, `account` (signed in, at any gate) or `moderator`.
 */
export function guardRoutes(app, context) {
  app.decorateRequest('viewer', null);
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const { access = 'member', allowance } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;

    request.viewer = await admit(context, tokenOf(request), access);
    if (allowance) await spend(context, allowance, request.viewer.id);
    else if (!READS.has(request.method)) await spend(context, 'writes', request.viewer.id);
  });
}
