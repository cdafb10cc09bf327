import { afterAll, beforeAll, beforeEach } from 'vitest';
import { createTestClock } from './testClock.js';
import { startTestServer } from './testServer.js';

/** Saturday 1 May 2027, 10:00 in Asia/Kolkata. */
const START_TIME = '2027-05-01T04:30:00.000Z';

/**
 * Returns a server that runs for the calling test file. Before each test its clock is stopped at
 * START_TIME. Tests share the database, and stay independent by creating their own users.
 */
export function useTestServer(overrides = {}) {
  const server = {};
  beforeAll(async () => {
    Object.assign(
      server,
      await startTestServer({ clock: createTestClock(() => Date.parse(START_TIME)), ...overrides }),
    );
  });
  beforeEach(async () => {
    server.clock.setNow(START_TIME);
    server.inbox.setAvailable(true);
    await server.resetRateLimits();
  });
  afterAll(() => server.close());
  return server;
}
