import { grantCommand } from './grant.js';
import { routes } from './routes.js';

export const membership = { routes, commands: { grant: grantCommand } };
