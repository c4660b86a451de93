import { runLocally } from './local.js';
import { installDependencies } from './setup.js';

await installDependencies();
await runLocally(process.argv.slice(2));
