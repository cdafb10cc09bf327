import { applyMatchEvent, getMatchOutcome, reduceMatch } from '../../src/index.js';

const SINGLES_PLAYERS = [
  { membershipId: 'a1', team: 'A' },
  { membershipId: 'b1', team: 'B' },
];
const DOUBLES_PLAYERS = [
  ...SINGLES_PLAYERS,
  { membershipId: 'a2', team: 'A' },
  { membershipId: 'b2', team: 'B' },
];

function applyTeamEvent(state, type, team) {
  return applyMatchEvent(state, { type, payload: { team }, occurredAt: '2027-01-01T00:00:00Z' });
}

/** `rallyWinners` has one letter, `A` or `B`, for each rally. So does the returned `servers`. */
export function replayMatch({ sport, rules, firstServer, decidingSetFirstServer, rallyWinners }) {
  const { isDoubles, ...rulesJson } = rules;
  const match = { sport, rulesJson, players: isDoubles ? DOUBLES_PLAYERS : SINGLES_PLAYERS };
  let state = applyTeamEvent(reduceMatch(match, []), 'serve_changed', firstServer);
  let servers = '';
  for (const team of rallyWinners) {
    if (state.isTossDue) state = applyTeamEvent(state, 'serve_changed', decidingSetFirstServer);
    servers += state.serve.team;
    state = applyTeamEvent(state, 'rally', team);
  }
  return {
    sets: state.sets.map((set) => set.score),
    winner: getMatchOutcome(state)?.winner,
    servers,
  };
}
