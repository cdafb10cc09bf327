import { runInTransaction } from '../../context.js';
import { notifyRsvpReminder } from './gameNotifications.js';
import { claimRsvpReminders } from './rsvpQueries.js';
import { listDueSeriesIds } from './seriesQueries.js';
import { continueSeries } from './seriesService.js';

/** A series that fails stays due for the next run, and does not stop the others. */
async function createWeeklyGames(jobContext) {
  const { database, logger, now } = jobContext;
  for (const seriesId of await listDueSeriesIds(database, now)) {
    try {
      await runInTransaction(jobContext, (context) => continueSeries(context, seriesId));
    } catch (error) {
      logger.error({ seriesId, reason: error.message }, 'continueSeries failed');
    }
  }
}

function sendRsvpReminders(jobContext) {
  return runInTransaction(jobContext, async (context) => {
    for (const game of await claimRsvpReminders(context.database, context.now)) {
      await notifyRsvpReminder(context, game.unansweredUserIds, game);
    }
  });
}

export const GAME_JOBS = [createWeeklyGames, sendRsvpReminders];
