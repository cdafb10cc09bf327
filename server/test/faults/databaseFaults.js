import { expect, onTestFinished } from 'vitest';
import { getDatabaseName, queryMaintenanceDatabase } from '../../dev/databaseSetup.js';
import { APPLICATION_NAME, POLL_OPTIONS } from './deployment.js';

const TERMINATION_TIMEOUT_MS = 10_000;
const SELECT_BLOCKED_QUERIES = `
  SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;

function waitForRowCount(pool, text, expectedCount) {
  return expect
    .poll(async () => (await pool.query(text)).rowCount, POLL_OPTIONS)
    .toBe(expectedCount);
}

export function waitForBlockedQueries({ pool }, queryCount) {
  return waitForRowCount(pool, SELECT_BLOCKED_QUERIES, queryCount);
}

/** Blocks writes to `tableName`, which pauses a server's transaction at a known statement. */
export async function lockTable({ pool }, tableName) {
  const client = await pool.connect();
  onTestFinished(() => client.release(true));
  await client.query(`BEGIN; LOCK TABLE ${tableName} IN EXCLUSIVE MODE`);
  return {
    waitForBlockedQueries: (queryCount) => waitForBlockedQueries({ pool }, queryCount),
    release: () => client.query('ROLLBACK'),
  };
}

/** Other databases on the same PostgreSQL server are not affected. */
export function dropServerConnections({ databaseUrl }) {
  return queryMaintenanceDatabase(
    databaseUrl,
    `SELECT pg_terminate_backend(pid, $3) FROM pg_stat_activity
     WHERE datname = $1 AND application_name = $2`,
    [getDatabaseName(databaseUrl), APPLICATION_NAME, TERMINATION_TIMEOUT_MS],
  );
}

function setConnectionsAllowed({ databaseUrl }, isAllowed) {
  const text = `ALTER DATABASE ${getDatabaseName(databaseUrl)} ALLOW_CONNECTIONS ${isAllowed}`;
  return queryMaintenanceDatabase(databaseUrl, text);
}

/** Drops the servers' connections and refuses new ones. Returns a function that ends the outage. */
export async function startDatabaseOutage(deployment) {
  const endOutage = () => setConnectionsAllowed(deployment, true);
  onTestFinished(endOutage);
  await setConnectionsAllowed(deployment, false);
  await dropServerConnections(deployment);
  return endOutage;
}

/** Queues the task that cron queues once a minute. */
export function queueDueJobs({ pool }) {
  return pool.query(`SELECT graphile_worker.add_job('run_due_jobs', max_attempts => 1)`);
}

export function waitForJobs({ pool }) {
  const text = 'SELECT FROM graphile_worker.jobs WHERE attempts = 0 OR locked_at IS NOT NULL';
  return waitForRowCount(pool, text, 0);
}

export async function runDueJobs(deployment) {
  await queueDueJobs(deployment);
  await waitForJobs(deployment);
}
