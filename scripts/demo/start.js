import { buildWebApp, installDependencies } from '../setup.js';

const serve = !process.argv.includes('--no-serve');
if (serve) {
  await installDependencies();
  await buildWebApp();
}
const { runDemo } = await import('./index.js');
await runDemo({ serve, fresh: process.argv.includes('--fresh') });
