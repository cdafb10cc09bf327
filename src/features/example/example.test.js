import { screen } from '@testing-library/react-native';
import { buildGame } from '../../../test/factories/games';
import { buildGroup } from '../../../test/factories/groups';
import { buildHome } from '../../../test/factories/home';
import { buildUser } from '../../../test/factories/users';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

const VISITOR = buildUser({ id: 'user-visitor' });
const EXAMPLE = { group: buildGroup({ isExample: true, inviteCode: null }), games: [buildGame()] };
const EMPTY_HOME = buildHome({ groups: [], games: [], user: VISITOR });

async function openExample(routes, serviceOverrides) {
  const app = await renderApp({
    user: VISITOR,
    ...serviceOverrides,
    routes: { 'GET /home': EMPTY_HOME, ...routes },
  });
  await pressButton(/View example group/);
  return app;
}

test('the example group has the read-only banner and no settings', async () => {
  await openExample({ 'GET /example-group': EXAMPLE });

  expect(screen.getByText('Read only.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Group settings' })).toBeNull();
});

test('a failed load offers a retry', async () => {
  const { api } = await openExample();
  api.routes['GET /example-group'] = EXAMPLE;

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Start your own group' })).toBeOnTheScreen();
});

test('after a restart the example opens before any response', async () => {
  const { storage } = await openExample({ 'GET /example-group': EXAMPLE });
  screen.unmount();

  await openExample({ 'GET /example-group': () => new Promise(() => {}) }, { storage });

  expect(screen.getByRole('button', { name: 'Start your own group' })).toBeOnTheScreen();
});

test('the example’s next game is listed after its start has passed', async () => {
  const games = [buildGame({ startsAt: new Date(2027, 3, 25, 7).toISOString() })];

  await openExample({ 'GET /example-group': { ...EXAMPLE, games } });

  expect(await screen.findByText('Green Box Turf, Baner')).toBeOnTheScreen();
});
