import { z } from 'zod';

import { inputsFor } from './calls.js';

/** Every event that the socket takes, with inputs that name the community's things. */
export const listSocketEvents = (community) =>
  community.server.context.features
    .flatMap((feature) => Object.entries(feature.socketEvents ?? {}))
    .map(([event, { schema }]) => {
      const described = z.toJSONSchema(schema, { io: 'input' });
      return { event, fields: Object.keys(described.properties), inputs: inputsFor(described, community) };
    });
