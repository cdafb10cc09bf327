import { convertPlayersToSides, convertSidesToPlayers } from '@toli/domain';
import { buildGame } from '../../../test/factories/games';
import { buildInitialLineup } from './initialLineup';

const NAMES = ['Asha', 'Bala', 'Chitra', 'Dev', 'Esha'];
const LAST_LINEUP = {
  teamA: 'Chargers',
  teamB: 'Kings',
  players: convertSidesToPlayers({ A: ['Asha', 'Bala'], B: ['Chitra', 'Dev'] }),
};

/** Every player is going, and has their name as their id. */
function buildLineup({ sport, lastLineup = null, hasMatch = false, archivedId }) {
  const getPlayer = (id) => ({ id, shortName: id, isArchived: id === archivedId });
  const roster = {
    getPlayer,
    players: NAMES.map(getPlayer).filter((player) => !player.isArchived),
  };
  const game = buildGame({
    rsvps: NAMES.map((membershipId) => ({ membershipId, response: 'going' })),
    matches: hasMatch ? [{ ...lastLineup, sport }] : [],
  });
  const { players, ...names } = buildInitialLineup({
    game,
    sport,
    roster,
    defaults: { lastLineup, recordsById: {} },
  });
  return { ...names, ...convertPlayersToSides(players) };
}

test('a first match divides every attendee under the last team names', () => {
  expect(buildLineup({ sport: 'cricket', lastLineup: LAST_LINEUP })).toEqual({
    teamA: 'Chargers',
    teamB: 'Kings',
    A: ['Asha', 'Chitra', 'Esha'],
    B: ['Bala', 'Dev'],
  });
});

test('a racket sport starts with two pairs that are named after their players', () => {
  expect(buildLineup({ sport: 'badminton' })).toMatchObject({
    teamA: 'Asha and Chitra',
    teamB: 'Bala and Dev',
  });
});

test('the next match keeps the last teams', () => {
  expect(buildLineup({ sport: 'badminton', lastLineup: LAST_LINEUP, hasMatch: true })).toEqual({
    teamA: 'Chargers',
    teamB: 'Kings',
    A: ['Asha', 'Bala'],
    B: ['Chitra', 'Dev'],
  });
});

test('the next match omits a player who has left the group', () => {
  const lineup = buildLineup({
    sport: 'cricket',
    lastLineup: LAST_LINEUP,
    hasMatch: true,
    archivedId: 'Dev',
  });

  expect(lineup.B).toEqual(['Chitra']);
});
