import { buildScorePayload, getEngine, reduceMatch } from '../src/index.js';
import { buildEvents, buildMatch } from './matchFactories.js';

export const PERIOD_STARTED = { type: 'period_started', payload: {} };
export const PERIOD_ENDED = { type: 'period_ended', payload: {} };
export const MATCH_ENDED = { type: 'match_ended', payload: { ending: 'by_score' } };
export const TWO_PERIODS = [PERIOD_STARTED, PERIOD_ENDED, PERIOD_STARTED, PERIOD_ENDED];

/** The default `kind` is `goal`. */
export function buildScore(team, fields) {
  return { type: 'score', payload: buildScorePayload({ team, kind: 'goal', ...fields }) };
}

export function buildCard(team, fields) {
  return { type: 'card', payload: { team, kind: 'yellow_card', ...fields } };
}

/** `kickLetters` has the team of each kick: upper case for a goal, lower case for a miss. */
export function buildShootout(kickLetters) {
  const kicks = [...kickLetters].map((letter) => {
    const team = letter.toUpperCase();
    const kind = letter === team ? 'shootout_goal' : 'shootout_miss';
    return { type: 'shootout_kick', payload: { team, kind } };
  });
  return [{ type: 'shootout_started', payload: { team: kicks[0].payload.team } }, ...kicks];
}

/** The default raid is empty. */
export function buildRaid(team, fields) {
  return { type: 'raid', payload: { team, kind: 'raid', points: 0, ...fields } };
}

export function buildTechnicalPoint(team, fields) {
  return {
    type: 'technical_point',
    payload: { team, kind: 'technical_point', points: 1, ...fields },
  };
}

/** Returns the state after `events`. `matchFields` go to buildMatch. */
export function playMatch(sport, events, matchFields) {
  return reduceMatch(buildMatch({ sport, ...matchFields }), buildEvents(events));
}

export function findViolation(state, event) {
  return getEngine(state.sport).findViolation(state, event);
}

/** Returns `players` for buildMatch, with the ids `a1`, `a2`, `b1` and so on. */
export function buildPlayers(playerCounts) {
  const listIds = (team) =>
    Array.from({ length: playerCounts[team] }, (_, index) => `${team.toLowerCase()}${index + 1}`);
  return { A: listIds('A'), B: listIds('B') };
}
