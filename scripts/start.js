import { runLocally } from './local.js';
import { buildWebApp, installDependencies } from './setup.js';

await installDependencies();
await buildWebApp();
await runLocally(['serve', '--local']);
