import { buildWebApp } from './setup.js';

await buildWebApp();
