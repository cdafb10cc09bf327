import { reduceMatch } from '../src/index.js';
import { buildEvents, buildMatch } from './matchFactories.js';

export const SINGLES = { A: ['a1'], B: ['b1'] };
const DOUBLES = { A: ['a1', 'a2'], B: ['b1', 'b2'] };

/** Returns a `rally` entry for each letter of `winners`, for example "AAB". */
export function buildRallies(winners) {
  return [...winners].map((team) => ({ type: 'rally', payload: { team } }));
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

/** Each of `steps` is a string of rally winners or an event entry. The default match is doubles. */
export function reduceRallies(matchFields, ...steps) {
  const entries = steps.flatMap((step) => (typeof step === 'string' ? buildRallies(step) : step));
  return reduceMatch(buildMatch({ players: DOUBLES, ...matchFields }), buildEvents(entries));
}
