import { screen } from '@testing-library/react-native';
import { buildGame } from '../../../test/factories/games';
import { buildGroup } from '../../../test/factories/groups';
import { buildHome } from '../../../test/factories/home';
import { buildInboxPage, buildNotification } from '../../../test/factories/notifications';
import { pressButton } from '../../../test/pressButton';
import { advanceTime, renderApp } from '../../../test/renderApp';

function renderInbox(notifications, game = buildGame()) {
  return renderApp({
    path: 'notifications',
    routes: {
      'GET /home': buildHome({ games: [game], unreadNotificationCount: notifications.length }),
      'GET /notifications': buildInboxPage(notifications),
      'GET /groups/group-1': { group: buildGroup() },
      'GET /games/game-1': { game },
    },
  });
}

function buildGameNotification(id, type) {
  return buildNotification({
    id,
    type,
    startsAt: buildGame().startsAt,
    subject: { gameId: 'game-1' },
  });
}

test('an empty inbox says what it will hold', async () => {
  await renderInbox([]);

  expect(screen.getByText('Nothing yet')).toBeOnTheScreen();
});

test('an unreachable server offers a retry', async () => {
  await renderApp({ path: 'notifications' });

  expect(screen.getByText('Couldn’t load your notifications')).toBeOnTheScreen();
});

test('a blocked series names its cause', async () => {
  await renderInbox([buildNotification({ type: 'series_blocked' })]);

  expect(screen.getByText(/^Baner Sunday Cricket is at your plan’s limit/)).toBeOnTheScreen();
});

test('opening a row marks only that row as read', async () => {
  const { api } = await renderInbox([buildNotification({ id: 7 })]);

  await pressButton(/^Unread: Arjun asks/);

  expect(api.listRequests('POST /notifications/read')[0].body).toEqual({ firstId: 7, lastId: 7 });
});

test('Mark all read shows at once while the server is unreachable', async () => {
  await renderInbox([buildNotification({ id: 2 }), buildNotification({ id: 1 })]);

  await pressButton('Mark all read');

  expect(screen.getAllByLabelText(/^Arjun asks/)).toHaveLength(2);
});

test('Mark all read clears the bell while the server is unreachable', async () => {
  await renderInbox([buildNotification()]);
  await pressButton('Mark all read');

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
});

test('only the newest row about a game has reply buttons', async () => {
  await renderInbox([
    buildGameNotification(2, 'rsvp_reminder'),
    buildGameNotification(1, 'game_scheduled'),
  ]);

  expect(await screen.findAllByRole('button', { name: 'Going' })).toHaveLength(1);
});

test('a row about a cancelled game has no reply buttons', async () => {
  await renderInbox(
    [buildGameNotification(1, 'game_scheduled')],
    buildGame({ status: 'cancelled' }),
  );
  await advanceTime();

  expect(screen.queryByRole('button', { name: 'Going' })).not.toBeOnTheScreen();
});

test('a notification of an unknown type is listed', async () => {
  await renderInbox([buildNotification({ type: 'future_type', title: 'Something new' })]);

  expect(await screen.findByText('Something new')).toBeOnTheScreen();
});

test('an invite shows the next step instead of repeating the group’s name', async () => {
  await renderInbox([buildNotification({ type: 'group_invite' })]);

  expect(screen.getByText(/^See the group and join/)).toBeOnTheScreen();
});
