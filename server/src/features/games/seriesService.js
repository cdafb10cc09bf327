import { randomUUID } from 'node:crypto';
import { computeNextOccurrence, getIndiaFields } from '@toli/domain';
import { lockGameAsCaptain, requireNotCancelled } from './gameAccess.js';
import { addGame } from './gameCreation.js';
import { notifySeriesBlocked } from './gameNotifications.js';
import * as queries from './seriesQueries.js';

async function addOccurrence(context, series, occurrence) {
  // A captain may already have scheduled this week's game, for example as the bonus game.
  const isLinked = await queries.linkMatchingGame(context.database, series, occurrence);
  if (!isLinked) {
    await addGame(
      context,
      { id: series.groupId, ownerId: series.ownerId },
      { id: randomUUID(), seriesId: series.id, ...series.defaults, ...occurrence },
    );
  }
  await queries.recordOccurrence(context.database, series.id, occurrence.occurrenceDate);
}

/**
 * Creates the next game of a series that has no upcoming one. If the plan refuses it, the owner is
 * notified once and the series stays due.
 */
export async function continueSeries(context, seriesId) {
  const { database, now } = context;
  // A separate statement, so that the next one sees a game committed while this one waited.
  await queries.lockSeries(database, seriesId);
  const series = await queries.findDueSeries(database, seriesId, now);
  if (!series) return;

  const occurrence = computeNextOccurrence(series, now);
  try {
    await addOccurrence(context, series, occurrence);
  } catch (error) {
    if (error.code !== 'plan_limit_reached') throw error;
    if (series.isBlocked) return;
    await queries.markSeriesBlocked(database, seriesId);
    await notifySeriesBlocked(context, series, occurrence);
  }
}

/** Makes the weekday, time and fields of the locked `game` the defaults of its series. */
export function storeSeries({ database }, game) {
  return queries.upsertSeries(database, game.id, getIndiaFields(game.startsAt));
}

export async function repeatGame(context, gameId) {
  const game = await lockGameAsCaptain(context, gameId);
  requireNotCancelled(game);
  await storeSeries(context, game);
}

export async function stopRepeating(context, gameId) {
  const game = await lockGameAsCaptain(context, gameId);
  await queries.deactivateSeries(context.database, game.seriesId);
}
