import { buildPage, decodeCursor } from '../../http/pagination.js';
import * as queries from './historyQueries.js';

// Sorts after the (starts_at, ordinal) of every match.
const FIRST_PAGE_KEY = ['infinity', '0'];

/** A `groupId` of which the user is not an active member matches nothing. */
export async function listHistory({ database, user }, { sport, groupId, cursor }) {
  const { matches, monthRecords } = await queries.findHistoryPage(database, {
    userId: user.id,
    groupId,
    sport,
    sortKey: decodeCursor(cursor, 2) ?? FIRST_PAGE_KEY,
  });
  const { items, nextCursor } = buildPage(matches, (match) => [match.startsAt, match.ordinal]);
  return { matches: items, monthRecords, nextCursor };
}
