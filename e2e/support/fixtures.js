import { setTimeout as sleep } from 'node:timers/promises';
import { test as baseTest, expect } from '@playwright/test';
import { createTestClock } from '../../server/test/support/testClock.js';
import { startTestServer } from '../../server/test/support/testServer.js';
import { signIn } from './actions.js';
import { getStartTime } from './games.js';

export { expect };

const SOCKET_CONNECT_PREFIX = '40';

/** A test derives its dates and its usage month from today, so it must not span midnight in India. */
async function waitForDateChange(testInfo) {
  const remainingMs = Date.parse(getStartTime(1, '00:00')) - Date.now();
  if (remainingMs > testInfo.timeout) return;
  testInfo.setTimeout(testInfo.timeout + remainingMs);
  await sleep(remainingMs);
}

/** Resolves when socket.io connects. The page gets no announcement of an earlier change. */
function waitForSocket(page) {
  return new Promise((resolve) => {
    page.on('websocket', (webSocket) =>
      webSocket.on('framereceived', ({ payload }) => {
        if (payload.startsWith(SOCKET_CONNECT_PREFIX)) resolve();
      }),
    );
  });
}

export const test = baseTest.extend({
  workerServer: [
    // Playwright requires a destructuring pattern as a fixture's first parameter.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provideFixture) => {
      const server = await startTestServer({ clock: createTestClock(Date.now) });
      await provideFixture(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  /** The real server, in this process. Its clock starts each test at the real time. */
  async server({ workerServer }, provideFixture, testInfo) {
    await waitForDateChange(testInfo);
    workerServer.clock.setNow(Date.now());
    workerServer.inbox.setAvailable(true);
    await workerServer.resetRateLimits();
    await provideFixture(workerServer);
  },

  /**
   * `openPhone(account, { path, device })` returns the page of a new installation, signed in as
   * `account` if given, at the deep link `path`. `device` overrides the simulated phone's state.
   * The test fails if a page throws an uncaught error.
   */
  async openPhone({ browser, server }, provideFixture) {
    const contexts = [];
    const pageErrors = [];
    await provideFixture(async (account, { path = '/', device } = {}) => {
      const context = await browser.newContext({ baseURL: process.env.PREVIEW_URL });
      contexts.push(context);
      await context.addInitScript((globals) => Object.assign(window, globals), {
        TOLI_API_URL: server.url,
        simulatedDevice: device,
      });
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack));
      await page.goto(path);
      if (account) {
        await Promise.all([waitForSocket(page), signIn(page, server, account.user.email)]);
        await expect(page.getByLabel('6-digit code')).toBeHidden();
      }
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
