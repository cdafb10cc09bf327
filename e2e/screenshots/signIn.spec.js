import { blockApi, getButton, pressButton } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import { captureScreen } from '../support/screenshots.js';

const EMAIL = 'asha.rao@example.com';

test('sign-in screens', async ({ openPhone, server }) => {
  const page = await openPhone();
  await page.getByLabel('Email', { exact: true }).fill(EMAIL);
  await captureScreen(page, 'sign-in');

  const restoreApi = await blockApi(page, server);
  await pressButton(page, 'Email me a code');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'sign-in-unreachable');

  await restoreApi();
  await pressButton(page, 'Try again');
  await page.getByLabel('6-digit code').fill('48291');
  await captureScreen(page, 'sign-in-code');

  const code = server.inbox.getSignInCode(EMAIL);
  const incorrectCode = code.replace(/\d/g, (digit) => String(9 - Number(digit)));
  await page.getByLabel('6-digit code').fill(incorrectCode);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-code-incorrect');

  await page.getByLabel('6-digit code').fill(code);
  await page.getByLabel('Your name').fill('Asha Rao');
  await captureScreen(page, 'sign-in-name');
});
