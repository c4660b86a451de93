import { runLocally } from './local.js';
import { launch } from './run.js';
import { installDependencies } from './setup.js';

const expoFlags = process.argv.slice(2);
await installDependencies();
process.env.HOST ||= '0.0.0.0';
await runLocally(['serve', '--local']);

if (!process.exitCode) {
  // The app looks for the server on the machine that served its bundle.
  const env = { EXPO_PUBLIC_SERVER_PORT: process.env.PORT || '4000' };
  const expo = launch('expo', ['start', ...expoFlags], { env });
  process.once('SIGTERM', () => expo.kill());
  expo.once('exit', () => process.kill(process.pid, 'SIGTERM'));
}
