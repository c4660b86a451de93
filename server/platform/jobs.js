import PgBoss from 'pg-boss';

export const SWEEPS_QUEUE = 'sweeps';

/** Runs every sweep, so that one that fails does not hold up the rest. Each picks its due rows by the clock. */
export async function runSweeps(context, sweeps) {
  const failures = [];
  for (const sweep of sweeps) await sweep(context).catch((error) => failures.push(error));
  if (failures.length > 0) throw new AggregateError(failures, 'A sweep failed');
}

/** Has one of the server processes run the sweeps each minute. */
export async function startJobs(context, sweeps) {
  const report = (error) => context.log.error({ err: error }, 'a job failed');
  const boss = new PgBoss({ db: { executeSql: context.db.query }, deleteAfterDays: 1 });
  boss.on('error', report);
  await boss.start();
  await boss.createQueue(SWEEPS_QUEUE, { policy: 'stately', retryLimit: 0 });
  await boss.schedule(SWEEPS_QUEUE, '* * * * *');
  await boss.work(SWEEPS_QUEUE, () => runSweeps(context, sweeps).catch(report));
  return { stop: () => boss.stop({ wait: true, timeout: 10_000 }) };
}
