import { addDuration, DAY_MS } from '../../clock.js';
import { listGroups } from '../groups/groupDocument.js';
import { countUnreadNotifications } from '../notifications/notificationsQueries.js';
import { loadHomeDues } from '../payments/duesService.js';
import { loadAccount } from '../plans/usageService.js';
import * as queries from './homeQueries.js';

const MAX_GAME_COUNT_PER_GROUP = 20;

/** Cancelled and completed games are listed too, so that they replace the app's cached copies. */
export async function loadHome(context) {
  const { database, user, now } = context;
  const [groups, games, unreadNotificationCount, dues, account] = await Promise.all([
    listGroups(context),
    queries.listUserGames(database, {
      userId: user.id,
      startTime: addDuration(now, -DAY_MS),
      maxCount: MAX_GAME_COUNT_PER_GROUP,
    }),
    countUnreadNotifications(database, user.id),
    loadHomeDues(context),
    loadAccount(context),
  ]);
  return { groups, games, unreadNotificationCount, ...dues, ...account };
}
