import { buildScore } from '../../../packages/domain/test/timedFactories.js';
import { buildPlayers, createMatch, createMatchDay } from './matches.js';

export const END_BY_SCORE = { type: 'match_ended', payload: { ending: 'by_score' } };

export function buildGoal(team, scorerId) {
  return buildScore(team, { scorerId });
}

/**
 * Creates a match, by default of football, between the captain (A) and Vikram (B), with
 * Imran sitting out. Returns createMatchDay's result with `match`, `vikramId` and `imranId`.
 */
export async function createSampleMatch(server, { sport = 'football', ...overrides } = {}) {
  const day = await createMatchDay(server, {
    sport,
    names: ['Vikram Rathore', 'Imran Shaikh'],
  });
  const [captainId, vikramId, imranId] = day.playerIds;
  const players = buildPlayers({ A: [captainId], B: [vikramId] });
  const match = await createMatch(day.captain, day.game, { players, ...overrides });
  return { ...day, match, vikramId, imranId };
}
