/** Returns the visible button whose accessible name is `name`, an exact string or a pattern. */
export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function pressButton(scope, name) {
  return getButton(scope, name).click();
}

/** Each of `names` is one tap. */
export async function pressButtons(scope, names) {
  for (const name of names) await pressButton(scope, name);
}

/** Selects the radio button `name`, inside the radio group `groupName` if that is given. */
export function selectOption(page, name, groupName) {
  const scope = groupName ? page.getByRole('radiogroup', { name: groupName, exact: true }) : page;
  return scope.getByRole('radio', { name, exact: true }).click();
}

/** Ignores the screens under the current one, which stay in the page. */
export function getVisibleText(scope, text) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export function getSheet(page) {
  return page.getByRole('dialog');
}

export function openTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export async function signIn(page, server, email) {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await pressButton(page, 'Email me a code');
  await page.getByLabel('6-digit code').waitFor();
  await page.getByLabel('6-digit code').fill(server.inbox.getSignInCode(email));
}

/** Returns the simulated phone's state: clipboard, opened URLs, shared items and so on. */
export function readDevice(page) {
  return page.evaluate(() => window.simulatedDevice);
}

/** Starts the app again at Home, with only what it has stored. */
export function restartApp(page) {
  return page.goto('/');
}

/**
 * Makes the API unreachable while the preview itself still loads, as a restart without signal
 * requires. Returns a function that restores the API.
 */
export async function blockApi(page, server) {
  const pattern = `${server.url}/**`;
  await page.route(pattern, (route) => route.abort('internetdisconnected'));
  return () => page.unroute(pattern);
}
