import { setTimeout as sleep } from 'node:timers/promises';
import { getSheet, pressButton } from './actions.js';

// The last size is the default, which stays set for the steps after a capture.
const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
];
const COLOR_SCHEMES = ['dark', 'light'];
const LONGEST_ANIMATION_MS = 350;

/** Writes the current screen to screenshots/<width>-<scheme>/<name>.png, for each size and scheme. */
export async function captureScreen(page, name) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await sleep(LONGEST_ANIMATION_MS);
      await page.screenshot({
        path: `screenshots/${viewport.width}-${colorScheme}/${name}.png`,
        style: '[aria-label="Test logins"] { display: none; }',
      });
    }
  }
}

/** Captures the open sheet, then closes it. */
export async function captureSheet(page, name) {
  await captureScreen(page, name);
  await pressButton(getSheet(page), 'Close');
  await getSheet(page).waitFor({ state: 'hidden' });
}
