import { screen } from '@testing-library/react-native';
import { buildGame, buildGoingRsvps } from '../../../test/factories/games';
import { buildGroup } from '../../../test/factories/groups';
import { buildHome } from '../../../test/factories/home';
import { buildUser } from '../../../test/factories/users';
import { pressButton, pressControl } from '../../../test/pressButton';
import { advanceTime, renderApp } from '../../../test/renderApp';

function renderHome(overrides) {
  const home = buildHome(overrides);
  return renderApp({ user: home.user, routes: { 'GET /home': home } });
}

test('Home loads with one request', async () => {
  const { api } = await renderHome();

  expect(api.requests.map((request) => request.route)).toEqual(['GET /home']);
});

test('after a restart the next game shows before any response', async () => {
  const { storage } = await renderHome();
  screen.unmount();

  await renderApp({ storage, routes: { 'GET /home': () => new Promise(() => {}) } });

  expect(screen.getByText('Tomorrow 7:00 am')).toBeOnTheScreen();
});

test('a failed first load offers a retry', async () => {
  const { api } = await renderApp();
  api.routes['GET /home'] = buildHome();

  await pressButton('Try again');

  expect(await screen.findByText('Tomorrow 7:00 am')).toBeOnTheScreen();
});

test('the share on an unanswered game includes the user', async () => {
  await renderHome({
    games: [buildGame({ totalCostPaise: 90000, rsvps: buildGoingRsvps(['arjun', 'imran']) })],
  });

  expect(screen.getByText('₹300 if you join')).toBeOnTheScreen();
});

test('a reply shows before the server receives it', async () => {
  await renderHome();

  await pressButton('Going');

  expect(screen.getByRole('button', { name: 'You’re going' })).toBeSelected();
});

test('a cached upcoming game is removed when Home no longer lists it', async () => {
  const { api, socket } = await renderHome();
  api.routes['GET /home'] = buildHome({ games: [] });

  socket.emit('changed', { entity: 'game', id: 'game-1', seq: 2 });
  await advanceTime();

  expect(await screen.findByText('Nothing scheduled')).toBeOnTheScreen();
});

test('the next game’s group can be removed while another tab is open', async () => {
  const otherGroup = buildGroup({ id: 'group-2', name: 'Aundh Shuttlers' });
  const { api, socket } = await renderHome({ groups: [buildGroup(), otherGroup] });
  await pressControl('tab', 'Groups');
  api.routes['GET /home'] = buildHome({ groups: [otherGroup], games: [] });

  socket.emit('changed', { entity: 'group', id: 'group-1' });
  await advanceTime();
  await pressControl('tab', 'Home');

  expect(screen.getByText('Nothing scheduled')).toBeOnTheScreen();
});

test('a member is not prompted to schedule', async () => {
  await renderHome({ games: [], user: buildUser({ id: 'user-arjun' }) });

  expect(screen.getByText('Nothing scheduled')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Schedule game' })).toBeNull();
});

test('a user without groups is offered Create and Join', async () => {
  await renderHome({ groups: [], games: [] });

  expect(screen.getByRole('button', { name: 'Create a group' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Join with code' })).toBeOnTheScreen();
});

test('saved attendance is counted as present', async () => {
  const rsvps = [{ membershipId: 'arjun', response: null, attended: true }];

  await renderHome({ games: [buildGame({ playerCap: 14, isAttendanceSaved: true, rsvps })] });

  expect(await screen.findByText('1 present')).toBeOnTheScreen();
});

test('a user who declined an empty game is not asked to be the first', async () => {
  await renderHome();

  await pressButton('Can’t make it');

  expect(screen.getByText('Nobody’s in yet.')).toBeOnTheScreen();
});
