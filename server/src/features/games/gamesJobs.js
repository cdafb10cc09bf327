import { runInTransaction } from '../../context.js';
import { notifyRsvpReminder } from './gameNotifications.js';
import { claimRsvpReminders } from './rsvpQueries.js';
import { listDueSeriesIds } from './seriesQueries.js';
import { continueSeries } from './seriesService.js';

async function createWeeklyGames(jobContext) {
  for (const seriesId of await listDueSeriesIds(jobContext.database, jobContext.now)) {
    await runInTransaction(jobContext, (context) => continueSeries(context, seriesId));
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
