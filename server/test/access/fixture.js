import { getExampleGroup } from '../factories/example.js';
import {
  createCoCaptain,
  createGroup,
  createGuest,
  createMember,
  joinGroup,
  removeMember,
} from '../factories/groups.js';
import { buildPlayers, createMatch, postEvents } from '../factories/matches.js';
import { claimPayment, createPlayedGame } from '../factories/payments.js';
import { createPoll } from '../factories/polls.js';
import { buildGoal, END_BY_SCORE } from '../factories/sampleMatch.js';
import { createUser } from '../factories/users.js';

// With the highest plan, only the role can cause a refusal.
const USER_FIELDS = { plan: 'club' };

/**
 * Creates a group with one of everything. Returns its `ids`, and `actors`: an account for each role.
 * `ids.membershipId` is `payer`, who has claimed a guest's row and a payment.
 */
export async function createFixture(server) {
  const { group, captain: owner } = await createGroup(server, { owner: USER_FIELDS });
  const [captain, removedMember, member, outsider, guestId, claimedGuestId, poll] =
    await Promise.all([
      createCoCaptain(server, owner, group, USER_FIELDS),
      createCoCaptain(server, owner, group, USER_FIELDS),
      createMember(server, group, USER_FIELDS),
      createUser(server, USER_FIELDS),
      createGuest(owner, group),
      createGuest(owner, group, 'Arjun Nair'),
      createPoll(owner, group),
    ]);
  await removeMember(owner, group, removedMember.membershipId);
  const payer = await joinGroup(await createUser(server), group, claimedGuestId);

  const attendeeIds = [owner.membershipId, payer.membershipId, guestId];
  const roster = { captain: owner, group, attendeeIds };
  const game = await createPlayedGame(server, roster, { sport: 'football' });
  const payment = await claimPayment(payer, game);
  const players = buildPlayers({ A: [payer.membershipId], B: [guestId] });
  const liveMatch = await createMatch(owner, game, { players });
  const finishedMatch = await createMatch(owner, game, { players });
  await postEvents(owner, finishedMatch, [buildGoal('A', payer.membershipId), END_BY_SCORE]);

  return {
    actors: { anonymous: server.anonymous, outsider, removedMember, member, payer, captain, owner },
    ids: {
      groupId: group.id,
      inviteCode: group.inviteCode,
      membershipId: payer.membershipId,
      guestId,
      pollId: poll.id,
      gameId: game.id,
      paymentId: payment.id,
      matchId: liveMatch.id,
      finishedMatchId: finishedMatch.id,
    },
  };
}

/** Returns the example group's equivalents of a fixture's `ids`. */
export async function getExampleIds(server) {
  const { group, games } = await getExampleGroup(await createUser(server));
  const [, game] = games;
  return {
    groupId: group.id,
    inviteCode: group.inviteCode,
    membershipId: game.payments[0].membershipId,
    guestId: group.memberships.find(({ role }) => role === 'guest').id,
    pollId: group.polls.at(-1).id,
    gameId: game.id,
    paymentId: game.payments[0].id,
    matchId: game.matches[0].id,
    finishedMatchId: game.matches[0].id,
  };
}
