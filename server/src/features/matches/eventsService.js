import { isDeepStrictEqual } from 'node:util';
import {
  advanceSnapshot,
  MAX_EVENT_COUNT,
  removePostedCard,
  summarizePlayers,
  summarizeWrite,
} from '@toli/domain';
import { ApiError } from '../../apiError.js';
import { deleteMatchImages } from '../cards/cardsQueries.js';
import * as queries from './eventsQueries.js';
import { requireValidEvents } from './eventValidation.js';
import { buildWriter, lockMatch, requireScoringLock } from './matchAccess.js';
import { deletePlayers, upsertPlayers } from './matchesQueries.js';
import { cacheSnapshot, loadSnapshot } from './snapshotCache.js';

const MAX_LOG_BYTE_COUNT = 1_800_000;

function requireContiguous(events) {
  const firstSeq = events[0].seq;
  const index = events.findIndex((event, offset) => event.seq !== firstSeq + offset);
  if (index === -1) return;
  const message = `events[${index}].seq is ${events[index].seq}, expected ${firstSeq + index}`;
  throw new ApiError(400, 'invalid_request', message);
}

/** `previousEventId` keeps a replaced scorer's events out of the log even where their seq fits. */
function requireContinuation(log, { events, previousEventId }, firstNewSeq) {
  const expectedSeq = log.length + 1;
  if (firstNewSeq !== expectedSeq) {
    const code = firstNewSeq > expectedSeq ? 'sequence_gap' : 'sequence_conflict';
    const message = `event.seq ${firstNewSeq} does not match expectedSeq ${expectedSeq}`;
    throw new ApiError(409, code, message, { expectedSeq });
  }
  const storedId = log.findLast((event) => event.seq < events[0].seq)?.id;
  if (previousEventId && previousEventId !== storedId) {
    const message = `previousEventId ${previousEventId} does not match the stored id ${storedId}`;
    throw new ApiError(409, 'sequence_conflict', message, { expectedSeq });
  }
}

function requireLogCapacity(eventCount, byteCount) {
  if (eventCount <= MAX_EVENT_COUNT && byteCount <= MAX_LOG_BYTE_COUNT) return;
  const limits = `${MAX_EVENT_COUNT} events or ${MAX_LOG_BYTE_COUNT} bytes`;
  const message = `a log of ${eventCount} events and ${byteCount} bytes exceeds ${limits}`;
  throw new ApiError(409, 'event_limit_reached', message);
}

// One write's state is the next write's previous state, for as long as its snapshot is cached.
const playersByState = new WeakMap();

/** Writes only the rows that changed, which after a ball are usually the batter and the bowler. */
async function storePlayerChanges(database, match, previousState, state) {
  const previousPlayers = playersByState.get(previousState) ?? summarizePlayers(previousState);
  const players = summarizePlayers(state);
  playersByState.set(state, players);
  const changedPlayers = players.filter(
    (player, index) => !isDeepStrictEqual(player, previousPlayers[index]),
  );
  const removedIds = previousPlayers
    .map((player) => player.membershipId)
    .filter((id) => !players.some((player) => player.membershipId === id));
  if (changedPlayers.length > 0) await upsertPlayers(database, match, changedPlayers);
  if (removedIds.length > 0) await deletePlayers(database, match.id, removedIds);
}

/** Appends the events of `batch` that are not stored yet, with the summary and the figures. */
export async function appendEvents(context, matchId, batch) {
  const { database } = context;
  requireContiguous(batch.events);
  const { match, game } = await lockMatch(context, matchId);
  const stored = await loadSnapshot(database, match);
  const newEvents = batch.events.filter((event) => stored.log[event.seq - 1]?.id !== event.id);
  if (newEvents.length === 0) return;

  const writer = buildWriter(game.actor, batch.installationId);
  await requireScoringLock(context, match, writer);
  requireContinuation(stored.log, batch, newEvents[0].seq);
  requireValidEvents(match, stored.log, newEvents);
  const logByteCount = match.logByteCount + Buffer.byteLength(JSON.stringify(newEvents));
  requireLogCapacity(newEvents.at(-1).seq, logByteCount);

  const snapshot = advanceSnapshot(stored, newEvents);
  const updatedMatch = { ...match, ...summarizeWrite(match, snapshot, writer), logByteCount };
  await queries.appendEvents(database, updatedMatch, newEvents);
  await storePlayerChanges(database, match, stored.state, snapshot.state);
  if (match.status === 'completed') {
    // An event after the end is a correction, so a card's image can show an outdated result.
    await deleteMatchImages(database, match.id, removePostedCard(match.post));
  }
  context.runAfterCommit(() => cacheSnapshot(updatedMatch, snapshot));
}
