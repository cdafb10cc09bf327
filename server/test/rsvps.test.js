import { listAttendeeIds } from '@toli/domain';
import { describe, expect, test } from 'vitest';
import { listPushTitles } from './factories/gameNotifications.js';
import {
  cancelGame,
  createGameWithMember,
  saveAttendance,
  setRsvp,
  updateGame,
} from './factories/games.js';
import { createGroup, createGuest } from './factories/groups.js';
import { sendConcurrently } from './support/concurrency.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();

async function getRefusalCode(account, game, membershipId) {
  const response = await account.put(`/games/${game.id}/rsvps/${membershipId}`, {
    response: 'going',
  });
  return response.body.code;
}

describe('PUT /games/:gameId/rsvps/:membershipId', () => {
  test('replaces an earlier reply', async () => {
    const { member, game } = await createGameWithMember(server);
    await setRsvp(member, game, 'going');

    const { rsvps } = await setRsvp(member, game, 'not_going');

    expect(rsvps).toEqual([
      { membershipId: member.membershipId, response: 'not_going', attended: null },
    ]);
  });

  test('accepts a captain’s reply for a guest after the start', async () => {
    const { group, captain, game } = await createGameWithMember(server);
    const guestId = await createGuest(captain, group);
    server.clock.setNow(game.startsAt);

    expect(listAttendeeIds(await setRsvp(captain, game, 'going', guestId))).toEqual([guestId]);
  });

  test('refuses a member’s reply for another player', async () => {
    const { captain, member, game } = await createGameWithMember(server);

    expect(await getRefusalCode(member, game, captain.membershipId)).toBe('captain_required');
  });

  test('refuses a member’s reply at the start time', async () => {
    const { member, game } = await createGameWithMember(server);
    server.clock.setNow(game.startsAt);

    expect(await getRefusalCode(member, game, member.membershipId)).toBe('rsvp_closed');
  });

  test('refuses a reply to a cancelled game', async () => {
    const { captain, member, game } = await createGameWithMember(server);
    await cancelGame(captain, game);

    expect(await getRefusalCode(member, game, member.membershipId)).toBe('game_cancelled');
  });

  test('refuses a membership of another group', async () => {
    const { captain, game } = await createGameWithMember(server);
    const { membershipId } = (await createGroup(server)).captain;

    expect(await getRefusalCode(captain, game, membershipId)).toBe('not_found');
  });
});

describe('PUT /games/:gameId/attendance', () => {
  test('marks the listed players present and the others absent', async () => {
    const { captain, member, game } = await createGameWithMember(server);
    await setRsvp(member, game, 'going');

    expect(await saveAttendance(captain, game, [captain.membershipId])).toMatchObject({
      isAttendanceSaved: true,
      rsvps: [
        { membershipId: member.membershipId, response: 'going', attended: false },
        { membershipId: captain.membershipId, response: null, attended: true },
      ],
    });
  });

  test('replaces the saved attendance', async () => {
    const { captain, member, game } = await createGameWithMember(server);
    await saveAttendance(captain, game, [captain.membershipId]);

    const updatedGame = await saveAttendance(captain, game, [member.membershipId]);

    expect(listAttendeeIds(updatedGame)).toEqual([member.membershipId]);
  });
});

describe('the RSVP reminder', () => {
  const NEXT_WEEK = { startsAt: '2027-05-09T07:00:00+05:30' };

  test('is not sent earlier than 24 hours before the start', async () => {
    const { member } = await createGameWithMember(server, NEXT_WEEK);
    server.clock.setNow('2027-05-08T06:59:00+05:30');

    expect(await listPushTitles(server, member)).toEqual([]);
  });

  test('is sent once by concurrent and repeated jobs', async () => {
    const { member } = await createGameWithMember(server, NEXT_WEEK);
    server.clock.setNow('2027-05-08T07:00:00+05:30');

    await sendConcurrently(3, server.runDueJobs);

    expect(await listPushTitles(server, member)).toEqual([
      'Cricket on Sun 9 May, 7:00 am. You in?',
    ]);
  });

  test('is sent again after the game moves to a later day', async () => {
    const { captain, member, game } = await createGameWithMember(server, NEXT_WEEK);
    server.clock.setNow('2027-05-08T07:00:00+05:30');
    await server.runDueJobs();
    await updateGame(captain, game, { startsAt: '2027-05-12T07:00:00+05:30' });

    server.clock.setNow('2027-05-11T07:00:00+05:30');

    expect(await listPushTitles(server, member)).toContain(
      'Cricket on Wed 12 May, 7:00 am. You in?',
    );
  });

  test('is not sent to a member who has replied', async () => {
    const { member, game } = await createGameWithMember(server, NEXT_WEEK);
    await setRsvp(member, game, 'not_going');
    server.clock.setNow('2027-05-08T07:00:00+05:30');

    expect(await listPushTitles(server, member)).toEqual([]);
  });

  test('is not sent for a game that was scheduled within 24 hours of its start', async () => {
    const { member } = await createGameWithMember(server);

    expect(await listPushTitles(server, member)).toEqual([]);
  });
});
