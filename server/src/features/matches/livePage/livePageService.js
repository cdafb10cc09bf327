import {
  formatFixture,
  formatIndiaDay,
  formatIndiaTime,
  getEngine,
  getFirstName,
} from '@toli/domain';
import { HOUR_MS, MINUTE_MS } from '../../../clock.js';
import { findLiveMatch } from '../liveLinkQueries.js';
import { loadSnapshot } from '../snapshotCache.js';
import { buildCricketPage } from './cricketPage.js';
import { buildRallyPage } from './rallyPage.js';
import { buildTimedPage } from './timedPage.js';

const TOKEN_PATTERN = /^[\w-]{22}$/;

/**
 * Each builder returns its sport's part of the template's data:
 * - `teamName` (absent if `score` has both teams), `score` and `scoreDetail`;
 * - `status` and `statusNote`, which are shown under the score;
 * - `tables`, and `moreTables` under `moreLabel`. A table is `{ heading, columns, rows }`, and a row
 *   is `{ title, caption, cells }`.
 */
const PAGE_BUILDERS_BY_ENGINE = {
  cricket: buildCricketPage,
  goals: buildTimedPage,
  kabaddi: buildTimedPage,
  rallies: buildRallyPage,
};

function formatUpdateTime(updatedAt, now) {
  const elapsedMs = now - new Date(updatedAt);
  if (elapsedMs < MINUTE_MS) return 'Updated just now';
  if (elapsedMs < HOUR_MS) return `Updated ${Math.floor(elapsedMs / MINUTE_MS)} min ago`;
  return `${formatIndiaDay(updatedAt)}, ${formatIndiaTime(updatedAt)}`;
}

/** Returns the data of the live page for `token`, or undefined if it is unknown or revoked. */
export async function loadLivePage({ database, now }, token) {
  const match = TOKEN_PATTERN.test(token) && (await findLiveMatch(database, token));
  if (!match) return undefined;

  const { state } = await loadSnapshot(database, match);
  const isLive = match.status === 'live';
  const getName = (membershipId) => match.namesById[membershipId] ?? 'Player';
  const getShortName = (membershipId) => getFirstName(getName(membershipId));
  const buildSportPage = PAGE_BUILDERS_BY_ENGINE[getEngine(match.sport).key];
  return {
    title: formatFixture(match),
    match,
    isLive,
    updateText: formatUpdateTime(match.lastEventAt ?? match.createdAt, now),
    gameText: `${formatIndiaDay(match.startsAt)} · ${match.venue}`,
    ...buildSportPage({ match, state, isLive, now, getName, getShortName }),
  };
}
