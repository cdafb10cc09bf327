import { runInTransaction } from '../../context.js';
import { listGroupGames } from '../games/gameDocument.js';
import { getGroup } from '../groups/groupDocument.js';
import { createExampleContent, EXAMPLE_SLOT } from './exampleContent.js';
import * as queries from './exampleQueries.js';
import { getWeeklyStart } from './sampleData/sampleGames.js';

function hasUpcomingGame(example, now) {
  return new Date(example.latestStartsAt) > now;
}

/** Creates the example group, or moves it forward by whole weeks. Returns its id. */
async function refreshExampleGroup(context) {
  const { database, now } = context;
  await queries.lockExampleGroup(database);
  // Another process may have done the work while this one waited for the lock.
  const example = await queries.findExampleGroup(database);
  if (!example) {
    const groupId = await createExampleContent(context);
    await queries.markGroupAsExample(database, groupId);
    return groupId;
  }
  if (!hasUpcomingGame(example, now)) {
    const durationMs = getWeeklyStart(EXAMPLE_SLOT, now) - new Date(example.latestStartsAt);
    await queries.shiftGroupDates(database, example.id, durationMs);
  }
  return example.id;
}

/** Returns the example's `{ group, games }`, whose latest game starts after `context.now`. */
export async function getExampleGroup(context) {
  const example = await queries.findExampleGroup(context.database);
  const isCurrent = example && hasUpcomingGame(example, context.now);
  const groupId = isCurrent ? example.id : await runInTransaction(context, refreshExampleGroup);
  const { games } = await listGroupGames(context, groupId);
  return { group: await getGroup(context, groupId), games };
}
