import { routes } from './routes.js';

export const membership = { routes };
