import { routes } from './routes.js';

export const policies = { routes };
