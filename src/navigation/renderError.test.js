import { screen } from '@testing-library/react-native';
import { buildGame } from '../../test/factories/games';
import { buildHome } from '../../test/factories/home';
import { pressButton } from '../../test/pressButton';
import { advanceTime, renderApp } from '../../test/renderApp';

const RSVP_ROUTE = 'PUT /games/game-1/rsvps/rohan';
const MAX_RETRY_DELAY_MS = 30_000;

/** The inbox throws when it renders the null notification. */
function renderWithMalformedInbox(path) {
  const routes = { 'GET /home': buildHome(), 'GET /notifications': { notifications: [null] } };
  return renderApp({ path, routes });
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

test('the queue is sent while the error screen shows', async () => {
  const { api } = await renderWithMalformedInbox('');
  await pressButton('Going');
  await pressButton('Notifications');
  await screen.findByText('Something went wrong');
  const handleRsvp = jest.fn(() => ({ game: buildGame() }));
  api.routes[RSVP_ROUTE] = handleRsvp;

  await advanceTime(MAX_RETRY_DELAY_MS);

  expect(handleRsvp).toHaveBeenCalledTimes(1);
});

test('Try again opens Home instead of the launch link', async () => {
  await renderWithMalformedInbox('notifications');

  await pressButton('Try again');

  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});
