import { DAY_MS } from '../../server/src/clock.js';
import { cancelGame, createGame, setRsvp } from '../../server/test/factories/games.js';
import { createGroup, createMember, joinGroup } from '../../server/test/factories/groups.js';
import { claimPayment, createPlayedGame } from '../../server/test/factories/payments.js';
import { createPoll } from '../../server/test/factories/polls.js';
import { createUser } from '../../server/test/factories/users.js';
import { getButton, getVisibleText, pressButton } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import { getStartTime } from '../support/games.js';
import { captureScreen } from '../support/screenshots.js';

function createPastGame(server, roster, players) {
  const attendeeIds = players.map((player) => player.membershipId);
  return createPlayedGame(server, { ...roster, attendeeIds }, { startsAt: getStartTime(-6) });
}

async function createClaims(server, cricket) {
  const payers = [
    await createMember(server, cricket.group, { displayName: 'Karthik Iyer' }),
    await createMember(server, cricket.group, { displayName: 'Imran Shaikh' }),
  ];
  const game = await createPastGame(server, cricket, payers);
  for (const payer of payers) await claimPayment(payer, game);
}

/** Returns the owner of a cricket group, with notifications from it and from a badminton group. */
async function createInboxOwner(server) {
  const cricket = await createGroup(server);
  const badminton = await createGroup(server, {
    name: 'Aundh Shuttlers',
    sport: 'badminton',
    owner: { displayName: 'Sneha Kale' },
  });
  const { captain: sneha, group } = badminton;
  const cancelledGame = await createGame(sneha, group, { startsAt: getStartTime(9) });
  const rohan = await joinGroup(cricket.captain, group);

  server.clock.advanceBy(-3 * DAY_MS);
  await cancelGame(sneha, cancelledGame);
  server.clock.advanceBy(2 * DAY_MS);
  await createPoll(sneha, group, { question: 'Feather or nylon?' });
  const playedGame = await createPastGame(server, badminton, [rohan, sneha]);
  await sneha.post(`/games/${playedGame.id}/payment-requests`, {
    membershipIds: [rohan.membershipId],
  });

  server.clock.setNow(Date.now());
  await createClaims(server, cricket);
  const nextGame = await createGame(sneha, group, {
    sport: 'badminton',
    startsAt: getStartTime(2),
    playerCap: 6,
  });
  await setRsvp(sneha, nextGame);
  return rohan;
}

test('the inbox', async ({ openPhone, server }) => {
  const page = await openPhone(await createInboxOwner(server), { path: '/notifications' });
  await expect(getButton(page, 'Going')).toBeVisible();
  await captureScreen(page, 'notifications-unread');

  await pressButton(page, 'Going');
  await pressButton(page, 'Mark all read');
  await captureScreen(page, 'notifications-read');
});

test('the inbox without rows', async ({ openPhone, server }) => {
  const page = await openPhone(await createUser(server));
  const requestPromise = new Promise((resolve) =>
    page.route(`${server.url}/notifications`, resolve, { times: 1 }),
  );
  await pressButton(page, 'Notifications');
  await captureScreen(page, 'notifications-loading');

  await (await requestPromise).abort();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'notifications-error');

  await pressButton(page, 'Try again');
  await expect(getVisibleText(page, 'Nothing yet')).toBeVisible();
  await captureScreen(page, 'notifications-empty');
});
