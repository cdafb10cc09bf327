import { screen, userEvent } from '@testing-library/react-native';
import { buildGame } from '../../../test/factories/games';
import { buildGroup, buildMembership } from '../../../test/factories/groups';
import { buildHome, buildUsage } from '../../../test/factories/home';
import { buildUser } from '../../../test/factories/users';
import { buildErrorReply } from '../../../test/fakeApi';
import { pressButton, pressControl } from '../../../test/pressButton';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { createVendorServices } from '../../services/vendorServices';

// A refusal's sheet cannot close until it has finished opening.
const SHEET_ENTRY_MS = 500;
const CREATE_GAME_ROUTE = 'POST /groups/group-1/games';
const WATCH_AD_LABEL = 'Watch an ad for one bonus game';

function renderGamesTab({
  gamesCreated,
  user = buildUser(),
  group = buildGroup(),
  routes,
  ...options
}) {
  return renderApp({
    path: 'groups/group-1',
    user,
    routes: {
      'GET /home': buildHome({ groups: [group], games: [], user, usage: buildUsage(gamesCreated) }),
      'GET /groups/group-1': { group },
      'GET /groups/group-1/games': { games: [], nextCursor: null },
      ...routes,
    },
    ...options,
  });
}

async function scheduleGame() {
  await pressButton('Schedule game');
  await userEvent.paste(await screen.findByLabelText('Venue'), 'Green Box Turf');
  await pressButton('Schedule and notify group');
}

/** Schedules a game that the cached usage allows and the server refuses. */
async function scheduleRefusedGame({ isOwnPlan = true, ...options } = {}) {
  const services = await renderGamesTab({
    gamesCreated: 4,
    routes: {
      [CREATE_GAME_ROUTE]: buildErrorReply(403, 'plan_limit_reached', {
        plan: 'free',
        limitName: 'monthlyGameCount',
        maxCount: 5,
        requiredCount: 6,
        isBonusAvailable: true,
        isOwnPlan,
      }),
      'POST /purchases': { user: buildUser({ plan: 'player' }) },
    },
    ...options,
  });
  await scheduleGame();
  await advanceTime(SHEET_ENTRY_MS);
  return services;
}

async function addGuest(name) {
  await pressButton('Add guest');
  await userEvent.paste(screen.getByLabelText('Guest’s name'), name);
  await pressButton('Add to the group');
}

test('a blocked series leads its owner to Plans', async () => {
  const game = buildGame({ status: 'completed', series: { weekday: 0, isBlocked: true } });
  const routes = { 'GET /groups/group-1/games': { games: [game], nextCursor: null } };
  await renderGamesTab({ gamesCreated: 5, routes });

  await pressButton(/The weekly game is paused/);

  expect(screen.getByRole('button', { name: 'Restore' })).toBeOnTheScreen();
});

test('the member limit’s sheet keeps the unsaved attendance under it', async () => {
  const guests = Array.from({ length: 16 }, (_, index) =>
    buildMembership(`Guest${index}`, 'guest'),
  );
  const group = buildGroup({ memberships: [...buildGroup().memberships, ...guests] });
  await renderApp({
    path: 'games/game-1',
    routes: { 'GET /home': buildHome({ groups: [group] }) },
  });
  await pressButton('Mark attendance');
  await pressControl('checkbox', 'Arjun Nair');
  await pressButton('Add guest');

  await pressButton('Not now');

  expect(screen.getByRole('checkbox', { name: 'Arjun Nair' })).toBeChecked();
});

test('two refused guests open one sheet, over the unsaved attendance', async () => {
  const { api } = await renderApp({ path: 'games/game-1', routes: { 'GET /home': buildHome() } });
  await pressButton('Mark attendance');
  await pressControl('checkbox', 'Arjun Nair');
  await addGuest('Joel');
  await addGuest('Sameer');
  api.routes['POST /groups/group-1/guests'] = buildErrorReply(403, 'plan_limit_reached', {
    plan: 'free',
    limitName: 'memberCount',
    maxCount: 20,
    requiredCount: 21,
    isOwnPlan: true,
  });
  await advanceTime(30_000);
  await advanceTime(SHEET_ENTRY_MS);

  await pressButton('Not now');

  expect(screen.getByRole('checkbox', { name: 'Arjun Nair' })).toBeChecked();
});

describe('cached usage', () => {
  test('counts a game that is still in the queue', async () => {
    await renderGamesTab({ gamesCreated: 4 });
    await scheduleGame();
    await pressButton('Back');

    await pressButton('Schedule game');

    expect(screen.getByText('One more in May?')).toBeOnTheScreen();
  });

  test('applies the free quota after the plan has expired', async () => {
    const user = buildUser({ plan: 'club', planExpiresAt: '2027-04-30T00:00:00.000Z' });
    await renderGamesTab({ gamesCreated: 5, user });

    await pressButton('Schedule game');

    expect(screen.getByText(/all 5 games on Free/)).toBeOnTheScreen();
  });

  test('offers Captain and no ad at the quota of Player', async () => {
    await renderGamesTab({ gamesCreated: 15, user: buildUser({ plan: 'player' }) });

    await pressButton('Schedule game');

    expect(screen.getByRole('button', { name: 'Get Captain for ₹99 a month' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: WATCH_AD_LABEL })).not.toBeOnTheScreen();
  });
});

describe('the release rewarded ad', () => {
  async function watchAd(durationMs) {
    await renderGamesTab({ gamesCreated: 5, ...createVendorServices() });
    await pressButton('Schedule game');
    await pressButton(WATCH_AD_LABEL);
    await screen.findByRole('button', { name: 'Bonus game in 15 seconds' });
    await advanceTime(durationMs);
    await pressButton('Close the ad');
  }

  test('opens the form after 15 seconds', async () => {
    await watchAd(15_000);

    expect(screen.getByLabelText('Venue')).toBeOnTheScreen();
  });

  test('unlocks nothing when it is closed early', async () => {
    await watchAd(10_000);

    expect(screen.getByText('The ad didn’t finish. No bonus game yet.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Venue')).not.toBeOnTheScreen();
  });

  test('keeps its reward when the form is closed', async () => {
    await watchAd(15_000);
    await pressButton('Close');

    await pressButton('Schedule game');

    expect(screen.getByRole('button', { name: 'Use my bonus game' })).toBeOnTheScreen();
  });
});

describe('a game that the server refuses', () => {
  test('is resent as the bonus game after the ad', async () => {
    const { api } = await scheduleRefusedGame({ device: { rewardedAdResult: 'earned' } });

    await pressButton(WATCH_AD_LABEL);
    await advanceTime();

    expect(api.listRequests(CREATE_GAME_ROUTE).map(({ body }) => body.isBonus)).toEqual([
      false,
      true,
    ]);
  });

  test('is retried after an upgrade', async () => {
    const { api } = await scheduleRefusedGame();

    await pressButton('Upgrade');

    expect(api.listRequests(CREATE_GAME_ROUTE)).toHaveLength(2);
  });

  test('returns from its screen to the group', async () => {
    await scheduleRefusedGame();

    await pressButton('Not now');

    expect(screen.getByRole('button', { name: 'Schedule game' })).toBeOnTheScreen();
  });

  test('names the owner to another captain', async () => {
    const group = buildGroup({
      ownerId: 'user-sneha',
      memberships: [
        buildMembership('Sneha Kale', 'captain'),
        buildMembership('Rohan Kulkarni', 'captain'),
      ],
    });

    await scheduleRefusedGame({ group, isOwnPlan: false });

    expect(screen.getByText(/Ask Sneha to upgrade/)).toBeOnTheScreen();
  });
});
