import { pickPlayerOfMatch } from '../../server/test/factories/cards.js';
import { createGame, finishGame, saveAttendance } from '../../server/test/factories/games.js';
import { createGuest } from '../../server/test/factories/groups.js';
import {
  buildPlayers,
  createMatch,
  createMatchDay,
  postEvents,
} from '../../server/test/factories/matches.js';
import { recordPayment } from '../../server/test/factories/payments.js';
import { createOwnedGroup } from '../../server/test/factories/plans.js';
import { enterResult, scoreCricketMatch } from '../../server/test/factories/results.js';
import { END_BY_SCORE } from '../../server/test/factories/sampleMatch.js';
import { createSampleRoster, getStartTime } from './games.js';
import { FULL_ROSTER_NAMES } from './names.js';

const WEEKLY_ATTENDEE_COUNTS = [12, 14, 13, 14, 11, 9, 13, 14];
const SHARE_PAISE = 15000;
const OVER_COUNT = 4;
const BASKETBALL_TEAM_SIZE = 5;
const DELIVERIES = [1, 4, 0, 2, 6, 1, 0, 4, { wicketType: 'bowled' }, 1, 2];

/** The first innings, then a chase that is ended after three overs. */
function buildSteps(weekIndex) {
  const getDelivery = (_, index) => DELIVERIES[(index * (weekIndex + 1) + 1) % DELIVERIES.length];
  return [...Array.from({ length: 42 }, getDelivery), END_BY_SCORE];
}

async function playCricketWeek({ captain, group, ids }, weekIndex) {
  const playerIds = Object.values(ids);
  const attendeeIds = playerIds
    .filter((_, index) => index < 3 || index % 8 !== weekIndex)
    .slice(0, WEEKLY_ATTENDEE_COUNTS[weekIndex]);
  const game = await createGame(captain, group, {
    startsAt: getStartTime(7 * weekIndex - 52),
    totalCostPaise: SHARE_PAISE * attendeeIds.length,
    playerCap: 14,
  });
  await saveAttendance(captain, game, attendeeIds);
  const sides = [0, 1].map((parity) => attendeeIds.filter((_, index) => index % 2 === parity));
  const [A, B] = weekIndex % 3 === 0 ? sides.reverse() : sides;
  const rivalry = { captain, idsByTeam: { A, B } };
  const match = await scoreCricketMatch(rivalry, game, buildSteps(weekIndex), OVER_COUNT);
  await pickPlayerOfMatch(captain, match, A[weekIndex % 2]);
  await finishGame(captain, game);
  const paidIds = attendeeIds.slice(1, weekIndex === 7 ? 9 : undefined);
  for (const membershipId of paidIds) await recordPayment(captain, game, membershipId);
}

/** Returns a game in a new group, with the rivalry of the captain and one guest. */
async function createOtherGame(captain, groupFields, dayOffset) {
  const group = await createOwnedGroup(captain, groupFields);
  const idsByTeam = { A: [group.memberships[0].id], B: [await createGuest(captain, group)] };
  const game = await createGame(captain, group, {
    sport: group.sport,
    startsAt: getStartTime(dayOffset),
  });
  return { game, rivalry: { captain, idsByTeam } };
}

async function playBadminton(captain) {
  const { game, rivalry } = await createOtherGame(
    captain,
    { name: 'Aundh Shuttlers', sport: 'badminton' },
    -1,
  );
  const match = await createMatch(captain, game, {
    teamA: 'Sneha and Rohan',
    teamB: 'Meera and Dhruv',
    players: buildPlayers(rivalry.idsByTeam),
  });
  const sets = [
    { A: 21, B: 17 },
    { A: 18, B: 21 },
    { A: 21, B: 16 },
  ];
  await postEvents(captain, match, [{ type: 'result_entered', payload: { sets } }]);
}

async function playFootball(captain) {
  const { game, rivalry } = await createOtherGame(
    captain,
    { name: 'Saturday Sevens', sport: 'football' },
    -4,
  );
  const teams = { teamA: 'Wakad Utd', teamB: 'Pashan FC' };
  await enterResult(rivalry, game, { A: 1, B: 3 }, teams);
  await enterResult(rivalry, game, { A: 2, B: 2 }, teams);
}

async function playKabaddi(captain) {
  const name = 'Kothrud and Karve Nagar Kabaddi Mandal';
  const { game, rivalry } = await createOtherGame(captain, { name, sport: 'kabaddi' }, -2);
  await enterResult(rivalry, game, { A: 33, B: 28 }, { teamA: 'Mavale', teamB: 'Garuds' });
}

/** Creates eight weeks of cricket, and results in three other groups. Returns `{ captain, group }`. */
export async function createSeason(server) {
  const roster = await createSampleRoster(server);
  for (const weekIndex of WEEKLY_ATTENDEE_COUNTS.keys()) await playCricketWeek(roster, weekIndex);
  await playFootball(roster.captain);
  await playBadminton(roster.captain);
  await playKabaddi(roster.captain);
  return roster;
}

/** Creates a basketball group of 150 players, each of whom has scored in one match. */
export async function createFullLeaderboard(server) {
  const { captain, group, game, playerIds } = await createMatchDay(server, {
    sport: 'basketball',
    groupName: 'Deccan Gymkhana Basketball League',
    names: FULL_ROSTER_NAMES,
  });
  const getTeamIds = (index) => playerIds.slice(index, index + BASKETBALL_TEAM_SIZE);
  const getPoints = (membershipId) => ((playerIds.indexOf(membershipId) * 7 + 20) % 53) + 1;

  for (let index = 0; index < playerIds.length; index += 2 * BASKETBALL_TEAM_SIZE) {
    const players = buildPlayers({
      A: getTeamIds(index),
      B: getTeamIds(index + BASKETBALL_TEAM_SIZE),
    });
    const match = await createMatch(captain, game, { players, enteredLive: false });
    const totals = players.map(({ membershipId, team }) => ({
      team,
      points: getPoints(membershipId),
      scorerId: membershipId,
    }));
    await postEvents(captain, match, [{ type: 'result_entered', payload: { totals } }]);
  }
  return { captain, group };
}
