import { formatIndiaDay } from '@toli/domain';
import { describe, expect, test } from 'vitest';
import { listPushTitles } from './factories/gameNotifications.js';
import {
  cancelGame,
  createGame,
  createGameWithMember,
  getGame,
  listGames,
  setRsvp,
  updateGame,
} from './factories/games.js';
import { createGroup, createGuest, removeMember } from './factories/groups.js';
import { getUsage, setUsage } from './factories/plans.js';
import { readBody } from './support/apiClient.js';
import { sendConcurrently } from './support/concurrency.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();

function createSeries(overrides) {
  return createGameWithMember(server, {
    startsAt: '2027-05-16T07:00:00+05:30',
    isRepeating: true,
    ...overrides,
  });
}

function runJobsAt(time) {
  server.clock.setNow(time);
  return server.runDueJobs();
}

async function listScheduledDays(captain, group) {
  const games = await listGames(captain, group);
  return games
    .filter((game) => game.status === 'scheduled')
    .map((game) => formatIndiaDay(game.startsAt))
    .reverse();
}

describe('the weekly job', () => {
  test('creates nothing while a game is upcoming', async () => {
    const { group, captain } = await createSeries();

    await runJobsAt('2027-05-16T06:59:00+05:30');

    expect(await listScheduledDays(captain, group)).toEqual(['Sun 16 May']);
  });

  test('creates the next game with the series’ defaults when the current one starts', async () => {
    const { group, captain, game } = await createSeries({ playerCap: 14, totalCostPaise: 240000 });

    await runJobsAt(game.startsAt);

    expect((await listGames(captain, group))[0]).toMatchObject({
      startsAt: '2027-05-23T01:30:00.000Z',
      venue: 'Green Box Turf, Baner',
      playerCap: 14,
      totalCostPaise: 240000,
      series: { weekday: 0, isBlocked: false },
    });
  });

  test('creates and counts one game when it runs concurrently', async () => {
    const { group, captain, game } = await createSeries();

    await sendConcurrently(4, () => runJobsAt(game.startsAt));

    expect(await listScheduledDays(captain, group)).toEqual(['Sun 16 May', 'Sun 23 May']);
    expect((await getUsage(captain)).gamesCreated).toBe(2);
  });

  test('does not duplicate a game that a captain has scheduled for the same time', async () => {
    const { group, captain, game } = await createSeries();
    await createGame(captain, group, { startsAt: '2027-05-23T07:00:00+05:30' });

    await runJobsAt(game.startsAt);

    expect(await listScheduledDays(captain, group)).toEqual(['Sun 16 May', 'Sun 23 May']);
  });

  test('creates nothing for a stopped series', async () => {
    const { group, captain, game } = await createSeries();
    await readBody(captain.delete(`/games/${game.id}/series`));

    await runJobsAt(game.startsAt);

    expect(await listScheduledDays(captain, group)).toEqual(['Sun 16 May']);
  });
});

describe('a sponsor of a series', () => {
  async function createSponsoredSeries() {
    const { group, captain } = await createGroup(server);
    const sponsorId = await createGuest(captain, group);
    const sponsors = [{ membershipId: sponsorId, mode: 'fixed', amountPaise: 40000 }];
    const game = await createGame(captain, group, { isRepeating: true, sponsors });
    return { group, captain, game, sponsorId };
  }

  test('sponsors the next game', async () => {
    const { group, captain, game, sponsorId } = await createSponsoredSeries();

    await runJobsAt(game.startsAt);

    expect((await listGames(captain, group))[0]).toMatchObject({
      startsAt: '2027-05-09T01:30:00.000Z',
      sponsors: [{ membershipId: sponsorId, mode: 'fixed', amountPaise: 40000 }],
    });
  });

  test('is omitted from the next game after removal from the group', async () => {
    const { group, captain, game, sponsorId } = await createSponsoredSeries();
    await removeMember(captain, group, sponsorId);

    await runJobsAt(game.startsAt);

    expect(await listGames(captain, group)).toMatchObject([{ sponsors: [] }, { sponsors: [] }]);
  });
});

describe('cancelling 16 May', () => {
  test('creates 23 May with no RSVPs', async () => {
    const { group, captain, member, game } = await createSeries();
    await setRsvp(member, game, 'going');

    await cancelGame(captain, game);

    expect((await listGames(captain, group))[0]).toMatchObject({
      startsAt: '2027-05-23T01:30:00.000Z',
      rsvps: [],
    });
  });

  test('is not undone by a later job', async () => {
    const { group, captain, game } = await createSeries();
    await sendConcurrently(2, () => cancelGame(captain, game));

    await runJobsAt('2027-05-10T10:00:00+05:30');

    expect(await listScheduledDays(captain, group)).toEqual(['Sun 23 May']);
  });
});

describe('changing a game of a series', () => {
  const CHANGES = { startsAt: '2027-05-18T15:30:00.000Z', venue: 'Balewadi Turf' };

  test('leaves the next game as it was', async () => {
    const { group, captain, game } = await createSeries();
    await updateGame(captain, game, CHANGES);

    await runJobsAt(CHANGES.startsAt);

    expect((await listGames(captain, group))[0]).toMatchObject({
      startsAt: '2027-05-23T01:30:00.000Z',
      venue: 'Green Box Turf, Baner',
    });
  });

  test('does not create its original date again when it moves earlier', async () => {
    const { group, captain, game } = await createSeries();
    await updateGame(captain, game, { startsAt: '2027-05-14T07:00:00+05:30' });

    await runJobsAt('2027-05-14T07:00:00+05:30');

    expect(await listScheduledDays(captain, group)).toEqual(['Fri 14 May', 'Sun 23 May']);
  });

  test('changes the next game after PUT /games/:gameId/series', async () => {
    const { group, captain, member, game } = await createSeries();
    const collector = { collectorId: member.membershipId, collectorUpiId: 'asha@okbank' };
    await updateGame(captain, game, { ...CHANGES, ...collector });
    await readBody(captain.put(`/games/${game.id}/series`));

    await runJobsAt(CHANGES.startsAt);

    expect((await listGames(captain, group))[0]).toMatchObject({
      startsAt: '2027-05-25T15:30:00.000Z',
      venue: 'Balewadi Turf',
      ...collector,
    });
  });
});

describe('a series blocked by the quota', () => {
  async function createBlockedSeries() {
    const series = await createSeries();
    await setUsage(server, series.captain, { gamesCreated: 5 });
    await cancelGame(series.captain, series.game);
    await server.runDueJobs();
    return series;
  }

  test('notifies the owner once', async () => {
    const { captain } = await createBlockedSeries();

    expect(await listPushTitles(server, captain)).toEqual([
      'The Sun 23 May game isn’t scheduled yet',
    ]);
  });

  test('is reported in the game document', async () => {
    const { member, game } = await createBlockedSeries();

    expect((await getGame(member, game)).series.isBlocked).toBe(true);
  });

  test('does not spend the bonus game', async () => {
    const { captain } = await createBlockedSeries();

    expect(await getUsage(captain)).toMatchObject({ gamesCreated: 5, bonusUsed: false });
  });

  test('resumes in the next month', async () => {
    const { group, captain } = await createBlockedSeries();

    await runJobsAt('2027-06-01T00:15:00+05:30');

    expect(await listScheduledDays(captain, group)).toEqual(['Sun 6 Jun']);
  });
});
