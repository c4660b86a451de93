import { routes } from './routes.js';

export const blocks = { routes };
