import { act, screen, userEvent } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { buildHome, buildUsage } from '../../../test/factories/home';
import { buildUser } from '../../../test/factories/users';
import { pressButton, pressControl } from '../../../test/pressButton';
import { advanceTime, renderApp } from '../../../test/renderApp';

const USAGE = buildUsage(4);

function renderProfile(options) {
  return renderApp({ path: 'profile', ...options });
}

const getEmailSwitch = () => screen.getByRole('switch', { name: 'Email reminders' });

test('Home stores the usage with its one request', async () => {
  const { api } = await renderApp({ routes: { 'GET /home': buildHome({ usage: USAGE }) } });
  const homeRoutes = api.requests.map((request) => request.route);

  await pressControl('tab', 'Profile');

  expect(await screen.findByText('4 of 5')).toBeOnTheScreen();
  expect(homeRoutes).toEqual(['GET /home']);
});

test('an account announcement refreshes the plan', async () => {
  const { api, socket } = await renderProfile();
  api.routes['GET /usage'] = { user: buildUser({ plan: 'club' }), usage: USAGE };

  act(() => socket.emit('changed', { entity: 'account' }));

  expect(await screen.findByText('Club is yours for life.')).toBeOnTheScreen();
});

test('a change shows at once while the server is unreachable', async () => {
  await renderProfile();

  await userEvent.press(getEmailSwitch());

  expect(getEmailSwitch()).not.toBeChecked();
});

test('a chosen theme sets the native colour scheme', async () => {
  const { device } = await renderProfile();

  await pressControl('radio', 'Dark');

  expect(device.colorScheme).toBe('dark');
});

test('a field in a sheet takes focus once the sheet is shown', async () => {
  await renderProfile();
  TextInput.prototype.focus.mockClear();

  await pressButton(/UPI ID/);

  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
});

test('a malformed UPI ID shows a message beside the field', async () => {
  await renderProfile();
  await pressButton(/UPI ID/);
  await userEvent.paste(screen.getByLabelText('Your UPI ID'), 'rohan');

  await pressButton('Save UPI ID');

  expect(screen.getByRole('alert')).toHaveTextContent(/like name@bank/);
});

test('Sign out warns about an unsent change', async () => {
  await renderProfile();
  await userEvent.press(getEmailSwitch());

  await pressButton('Sign out');

  expect(screen.getByText('Sign out and lose 1 change?')).toBeOnTheScreen();
});

test('signing out without a connection removes the user’s data from storage', async () => {
  const { storage } = await renderProfile();
  await userEvent.press(getEmailSwitch());
  await pressButton('Sign out');

  await pressButton('Sign out anyway');
  await advanceTime();

  expect([...storage.entries].join()).not.toContain('rohan');
});

test('a push token is registered at start', async () => {
  const { api } = await renderProfile({ device: { pushToken: 'device-token' } });

  expect(api.listRequests('PUT /me/push-token')).toMatchObject([
    { body: { token: 'device-token' } },
  ]);
});
