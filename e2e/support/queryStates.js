import { getButton, pressButton } from './actions.js';
import { captureScreen } from './screenshots.js';

/** Captures `<name>-loading` and `<name>-error` for the request that `openScreen` causes, then retries. */
export async function captureLoadingAndError(page, urlPattern, name, openScreen) {
  const pendingRoute = new Promise((resolve) => page.route(urlPattern, resolve));
  await openScreen();
  const route = await pendingRoute;
  await captureScreen(page, `${name}-loading`);

  await route.abort();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, `${name}-error`);

  await page.unroute(urlPattern);
  await pressButton(page, 'Try again');
}
