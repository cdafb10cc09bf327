import { addDuration, DAY_MS } from '../../clock.js';
import { markPlayersTotalled } from './statsQueries.js';

// Scoring and most corrections have ended by then. A later correction also updates the totals.
const TOTALLING_DELAY_MS = DAY_MS;
const BATCH_SIZE = 5000;

function updatePlayerTotals({ database, now }) {
  return markPlayersTotalled(database, addDuration(now, -TOTALLING_DELAY_MS), BATCH_SIZE);
}

export const STATS_JOBS = [updatePlayerTotals];
