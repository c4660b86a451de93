import { HomeTabs } from '../HomeTabs';
import { accountRoutes } from './account';
import { chatRoutes } from './chat';
import { dataRoutes } from './data';
import { feedRoutes } from './feed';
import { mediaRoutes } from './media';
import { moderationRoutes } from './moderation';
import { peopleRoutes } from './people';
import { placeRoutes } from './places';
import { planRoutes } from './plans';

/**
 * A route is `{name, getComponent, path, gates, moderatorsOnly, options}`. It exists only at its `gates`, by default
 * `['open']`, and the first route of a gate is where that gate leads. A screen's code runs when it is first got.
 */
export const ROUTES = [
  { name: 'Home', getComponent: () => HomeTabs },
  ...accountRoutes,
  ...moderationRoutes,
  ...peopleRoutes,
  ...chatRoutes,
  ...feedRoutes,
  ...planRoutes,
  ...placeRoutes,
  ...mediaRoutes,
  ...dataRoutes,
];

export const routesAt = (gate, role) =>
  ROUTES.filter(
    ({ gates = ['open'], moderatorsOnly }) => gates.includes(gate) && (!moderatorsOnly || role === 'moderator'),
  );
