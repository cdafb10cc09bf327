import { buildCricketEntries } from '../../packages/domain/test/cricketFactories.js';
import {
  buildPlayers,
  createMatch,
  createMatchDay,
  postEvents,
} from '../../server/test/factories/matches.js';

/**
 * Creates a match day with a cricket match after `steps` (see buildCricketEntries). The first half
 * of the players are team A. `buildSteps(playerIds)` replaces `steps` when they name players.
 */
export async function createCricketMatch(server, { names, rules, steps = [], buildSteps }) {
  const matchDay = await createMatchDay(server, { names });
  const { captain, game, playerIds } = matchDay;
  const sideSize = Math.ceil(playerIds.length / 2);
  const match = await createMatch(captain, game, {
    rulesJson: { overCount: 2, playersPerSide: sideSize, ...rules },
    players: buildPlayers({ A: playerIds.slice(0, sideSize), B: playerIds.slice(sideSize) }),
  });
  const entries = buildCricketEntries(match, buildSteps?.(playerIds) ?? steps);
  return { ...matchDay, match: await postEvents(captain, match, entries) };
}

/** `text` is how a screen reader says the score, for example "61 for 2 after 5.5 overs". */
export function getScore(page, text) {
  return page.getByRole('heading', { name: text, exact: true });
}
