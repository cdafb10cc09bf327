import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildGame, buildGoingRsvps } from '../../../test/factories/games';
import { buildGroup } from '../../../test/factories/groups';
import { buildUser } from '../../../test/factories/users';
import { buildErrorReply } from '../../../test/fakeApi';
import { pressButton } from '../../../test/pressButton';
import { advanceTime, renderApp } from '../../../test/renderApp';

const LIVE_MATCH = {
  id: 'match-1',
  sport: 'football',
  teamA: 'Wakad Utd',
  teamB: 'Pashan FC',
  rulesJson: {},
  status: 'live',
  resultText: '',
  scores: { A: { text: '3' }, B: { text: '2' } },
  scorerId: 'arjun',
};

function renderGame(userId, overrides) {
  return renderApp({
    path: 'games/game-1',
    user: buildUser({ id: userId }),
    routes: {
      'GET /games/game-1': { game: buildGame(overrides) },
      'GET /groups/group-1': { group: buildGroup() },
    },
  });
}

test('a member’s reply buttons are removed at the start time', async () => {
  await renderGame('user-arjun', { startsAt: new Date(2027, 4, 1, 10, 1).toISOString() });
  await screen.findByRole('button', { name: 'Going' });

  await advanceTime(90_000);

  expect(screen.getByText('Replies are closed')).toBeOnTheScreen();
});

test('the group’s name opens the group', async () => {
  await renderGame('user-arjun');

  await userEvent.press(await screen.findByRole('link', { name: /Baner Sunday Cricket/ }));

  expect(await screen.findByRole('tab', { name: 'Members' })).toBeOnTheScreen();
});

test('a refused reply is shown with its reason', async () => {
  const { api } = await renderGame('user-arjun');
  api.routes['PUT /games/game-1/rsvps/arjun'] = buildErrorReply(409, 'game_cancelled');

  await pressButton('Going');
  await pressButton(/1 change didn’t save/);

  expect(await screen.findByText('That game was cancelled.')).toBeOnTheScreen();
});

test('a reader outside the roster has no editing control', async () => {
  await renderGame('user-visitor', { rsvps: buildGoingRsvps(['arjun']) });

  expect(await screen.findByText('1 going')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Going|attendance|scoring|options/ })).toBeNull();
});

test.each([
  ['user-arjun', 'Keep scoring'],
  ['user-imran', 'Watch live'],
  ['user-rohan', 'Watch live'],
])('while Arjun scores, %s is offered "%s"', async (userId, expectedLabel) => {
  await renderGame(userId, { status: 'live', matches: [LIVE_MATCH] });

  expect(await screen.findByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

test('the attendance sheet preselects those going and not the waitlist', async () => {
  const rsvps = buildGoingRsvps(['arjun', 'omkar', 'imran']);
  const { api } = await renderGame('user-rohan', { playerCap: 2, rsvps });

  await pressButton('Mark attendance');
  await pressButton('Save 2 present');

  expect(api.listRequests('PUT /games/game-1/attendance')[0].body).toEqual({
    attendeeIds: ['arjun', 'omkar'],
  });
});

test('the shared player list numbers those going and the waitlist', async () => {
  const rsvps = buildGoingRsvps(['arjun', 'omkar', 'imran']);
  const { device } = await renderGame('user-rohan', { playerCap: 2, rsvps });

  await pressButton('Game options');
  await pressButton('Share who’s in');
  await waitFor(() => expect(device.sharedItems).toHaveLength(1));

  expect(device.sharedItems[0].message).toContain(
    'Going (2 spots)\n1. Arjun Nair\n2. Omkar Jadhav\n\nWaitlist\n1. Imran Shaikh',
  );
});

test('a result that was entered later shows no overs a side', async () => {
  const match = { ...LIVE_MATCH, rulesJson: { overCount: 8 }, enteredLive: false };
  await renderGame('user-rohan', { status: 'live', matches: [match] });

  await screen.findByText('1 match');

  expect(screen.queryByText('8 overs a side')).toBeNull();
});
