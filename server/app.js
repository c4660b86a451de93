import { requireMailSettings } from './config.js';
import { listenForCommands } from './control.js';
import { features } from './features/index.js';
import { buildHttpApp } from './http/app.js';
import { forgetOldUse } from './platform/allowances.js';
import { openContext, raise } from './platform/context.js';
import { OperatorError } from './platform/errors.js';
import { runSweeps, startJobs } from './platform/jobs.js';
import { createLog } from './platform/log.js';

const sweeps = [forgetOldUse, ...features.flatMap((feature) => feature.sweeps ?? [])];

async function listen(app, { host, port }) {
  try {
    await app.listen({ host, port });
  } catch (error) {
    if (error.code === 'EADDRINUSE') throw new OperatorError(`PORT: ${port} is already in use. Choose another.`);
    if (error.syscall) throw new OperatorError(`HOST and PORT: cannot listen on ${host}:${port} (${error.code}).`);
    throw error;
  }
}

/** Starts the whole server. With `jobs: false`, sweeps run only when `sweep` is called. */
export async function startServer(config, { print, clock, jobs = true, log = createLog(config) }) {
  requireMailSettings(config);
  const context = await openContext({ config, features, log, print, clock });
  const closers = [context.close];
  async function stop() {
    while (closers.length > 0) await closers.pop()();
  }

  try {
    await raise(context, 'started');
    if (jobs) closers.push((await startJobs(context, sweeps)).stop);
    if (!config.databaseUrl) closers.push(await listenForCommands(context));
    const app = await buildHttpApp(context);
    closers.push(() => app.close());
    await listen(app, config);
    return { url: app.listeningOrigin, context, stop, sweep: () => runSweeps(context, sweeps) };
  } catch (error) {
    await stop();
    throw error;
  }
}
