import { requireGroupReader } from '../groups/groupAccess.js';
import * as queries from './duesQueries.js';

const MAX_DUE_COUNT = 500;

/** Returns `{ dueList }`: the open shares that the user pays or collects, in any group. */
export async function loadHomeDues({ database, user, now }) {
  const dues = await queries.listDues(database, user.id, now, MAX_DUE_COUNT + 1);
  const isTruncated = dues.length > MAX_DUE_COUNT;
  return { dueList: { id: user.id, dues: dues.slice(0, MAX_DUE_COUNT), isTruncated } };
}

export async function getMemberDues(context, { groupId, membershipId }) {
  await requireGroupReader(context, groupId);
  return queries.sumMemberDues(context.database, { groupId, membershipId }, context.now);
}
