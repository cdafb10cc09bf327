import { screen, userEvent } from '@testing-library/react-native';
import { buildGame } from '../../../test/factories/games';
import { buildGroup } from '../../../test/factories/groups';
import { buildHome } from '../../../test/factories/home';
import { buildUser } from '../../../test/factories/users';
import { pressButton, pressControl } from '../../../test/pressButton';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { buildNewGameValues } from './gameForm';

describe('buildNewGameValues', () => {
  const NOW = new Date('2027-05-20T10:00:00+05:30');

  test('copies the last game to its next weekday', () => {
    const lastGame = buildGame({
      startsAt: '2027-05-02T01:30:00.000Z',
      playerCap: 14,
      totalCostPaise: 240000,
    });

    expect(buildNewGameValues(lastGame, buildGroup(), NOW)).toMatchObject({
      startsAt: '2027-05-23T01:30:00.000Z',
      venue: 'Green Box Turf, Baner',
      playerCap: 14,
      totalCost: '2,400',
    });
  });

  test('omits a sponsor who has left the group', () => {
    const lastGame = buildGame({ sponsors: [{ membershipId: 'vikram', mode: 'full' }] });

    expect(buildNewGameValues(lastGame, buildGroup(), NOW).sponsors).toEqual([]);
  });

  test('uses the group’s current UPI ID', () => {
    const group = buildGroup({ upiId: 'turf@okbank' });

    expect(buildNewGameValues(buildGame(), group, NOW).collectorUpiId).toBe('turf@okbank');
  });
});

describe('editing a weekly game', () => {
  async function renderForm(venue) {
    const game = buildGame({ totalCostPaise: 240000, series: { weekday: 0, isBlocked: false } });
    const { api } = await renderApp({
      path: 'games/game-1/edit',
      routes: {
        'GET /games/game-1': { game },
        'GET /groups/group-1': { group: buildGroup() },
        'PATCH /games/game-1': { game },
        'PUT /games/game-1/series': { game },
      },
    });
    await userEvent.paste(await screen.findByLabelText('Venue'), venue);
    return api;
  }

  /** Returns the write requests that saving sends. */
  async function saveForm(api) {
    await pressButton('Save changes');
    await advanceTime();
    return api.requests
      .filter((request) => !request.route.startsWith('GET'))
      .map(({ route, body }) => ({ route, body }));
  }

  test('sends only the changed field', async () => {
    const api = await renderForm(' Balewadi  Turf');

    expect(await saveForm(api)).toEqual([
      { route: 'PATCH /games/game-1', body: { venue: 'Balewadi Turf' } },
    ]);
  });

  test('updates the series after the game when later weeks are included', async () => {
    const api = await renderForm('Balewadi Turf');

    await pressControl('switch', 'Change later weeks too');

    expect(await saveForm(api)).toMatchObject([
      { route: 'PATCH /games/game-1' },
      { route: 'PUT /games/game-1/series' },
    ]);
  });

  test('shows a message beside a blank venue', async () => {
    await saveForm(await renderForm('  '));

    expect(screen.getByRole('alert')).toHaveTextContent('Say where you’re playing.');
  });

  test('asks before discarding typed text', async () => {
    await renderForm('Balewadi Turf');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

test('the schedule form keeps its text when its unsent group is acknowledged', async () => {
  const { api } = await renderApp({ path: 'groups/new', user: buildUser({ upiId: 'rohan@ybl' }) });
  await userEvent.paste(screen.getByLabelText('Group name'), 'Baner XI');
  await pressButton('Create group');
  await pressControl('tab', 'Games');
  await pressButton('Schedule game');
  await userEvent.paste(screen.getByLabelText('Venue'), 'Balewadi Turf');

  api.routes['POST /groups'] = ({ body }) => ({
    group: buildGroup({ id: body.id }),
  });
  await advanceTime(30_000);

  expect(await screen.findByLabelText('Venue')).toHaveDisplayValue('Balewadi Turf');
});

test.each(['groups/group-1/schedule', 'games/game-1/edit', 'games/game-1/cost'])(
  'a member who opens %s gets no form',
  async (path) => {
    const home = buildHome({ user: buildUser({ id: 'user-arjun' }) });

    await renderApp({ path, user: home.user, routes: { 'GET /home': home } });

    expect(await screen.findByText('Captains only')).toBeOnTheScreen();
  },
);
