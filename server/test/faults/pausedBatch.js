import { randomUUID } from 'node:crypto';
import { buildBatch } from '../factories/matches.js';
import { buildGoal, createSampleMatch } from '../factories/sampleMatch.js';
import { readBody } from '../support/apiClient.js';
import { lockTable } from './databaseFaults.js';

/**
 * Sends a batch of 50 goals, and pauses its transaction at the players' figures, its last write.
 * `responsePromise` resolves to the response or to the network error.
 */
export async function startPausedBatch(server, httpAgent) {
  const { captain, match, vikramId } = await createSampleMatch(server);
  const path = `/matches/${match.id}/events`;
  const batch = buildBatch(match, Array(50).fill(buildGoal('B', vikramId)));
  const idempotencyKey = randomUUID();
  const sendBatch = () =>
    captain
      .post(path, batch)
      .set('Idempotency-Key', idempotencyKey)
      .agent(httpAgent ?? false);

  const lock = await lockTable(server, 'match_players');
  const responsePromise = sendBatch().catch((error) => error);
  await lock.waitForBlockedQueries(1);

  async function getTotals() {
    const { game, matchLog } = await readBody(captain.get(path));
    return { eventCount: matchLog.events.length, score: game.matches[0].scores.B.text };
  }
  return { responsePromise, resumeTransaction: lock.release, sendBatch, getTotals };
}
