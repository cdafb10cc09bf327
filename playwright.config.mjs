import { defineConfig } from '@playwright/test';
import which from 'which';

// Longer than the write queue's maximum retry delay of 30 seconds.
const STEP_TIMEOUT_MS = 45_000;

export default defineConfig({
  // These run in Node as they are, without Playwright's transform.
  build: { external: ['**/dev/**', '**/packages/domain/**', '**/server/**'] },
  globalSetup: './e2e/support/servePreview.js',
  timeout: 180_000,
  expect: { timeout: STEP_TIMEOUT_MS },
  fullyParallel: true,
  workers: '75%',
  reporter: 'list',
  use: {
    actionTimeout: STEP_TIMEOUT_MS,
    viewport: { width: 390, height: 844 },
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      // Phones do not hint fonts, and hinting distorts Outfit's spacing.
      args: ['--font-render-hinting=none'],
    },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testDir: 'e2e', testIgnore: 'screenshots/**' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 600_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
});
