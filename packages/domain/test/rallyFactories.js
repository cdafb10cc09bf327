import { reduceMatch } from '../src/index.js';
import { buildEvents, buildMatch } from './matchFactories.js';

export const SINGLES = { A: ['a1'], B: ['b1'] };
const DOUBLES = { A: ['a1', 'a2'], B: ['b1', 'b2'] };

/** Each of `steps` is an event entry, or a string with a letter for each rally's winner. */
export function buildRallyEntries(steps) {
  return steps.flatMap((step) =>
    typeof step === 'string'
      ? [...step].map((team) => ({ type: 'rally', payload: { team } }))
      : step,
  );
}

/** Returns rally winners that alternate for as long as possible and reach `pointsA`–`pointsB`. */
export function buildWinners(pointsA, pointsB) {
  const levelPoints = Math.min(pointsA, pointsB);
  return (
    'AB'.repeat(levelPoints) + 'A'.repeat(pointsA - levelPoints) + 'B'.repeat(pointsB - levelPoints)
  );
}

/** Returns the rally winners of one love game for each letter of `gameWinners`. */
export function buildLoveGames(gameWinners) {
  return [...gameWinners].map((team) => team.repeat(4)).join('');
}

/** Returns the state after `steps` (see buildRallyEntries). The default match is doubles. */
export function reduceRallies(matchFields, ...steps) {
  const match = buildMatch({ players: DOUBLES, ...matchFields });
  return reduceMatch(match, buildEvents(buildRallyEntries(steps)));
}
