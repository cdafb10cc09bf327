import { Logger, run } from 'graphile-worker';
import { runDueJobs } from './jobs.js';

const PINO_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' };

/** Calls runDueJobs once a minute, in one of the server processes. Returns a runner with `stop()`. */
export function startScheduler(dependencies) {
  const { pool, clock, logger } = dependencies;
  return run({
    // graphile-worker manages its own pool, including the recovery of its LISTEN connection.
    connectionString: pool.options.connectionString,
    maxPoolSize: 2,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => logger[PINO_LEVELS[level]](message)),
    // A failed run is not retried (max=1): the next minute's run finds the same due work.
    crontab: '* * * * * run_due_jobs ?max=1',
    taskList: { run_due_jobs: () => runDueJobs(dependencies, clock.getNow()) },
  });
}
