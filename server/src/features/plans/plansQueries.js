const SELECT_PLAN = 'SELECT plan, plan_expires_at AS "planExpiresAt" FROM users WHERE id = $1';

export function findUserPlan(database, userId) {
  return database.queryRow(SELECT_PLAN, [userId]);
}

export function lockUserPlan(database, userId) {
  return database.queryRow(`${SELECT_PLAN} FOR NO KEY UPDATE`, [userId]);
}

export async function countOwnedGroups(database, userId) {
  const row = await database.queryRow('SELECT count(*) FROM groups WHERE owner_id = $1', [userId]);
  return row.count;
}

export async function countActiveMemberships(database, groupId) {
  const row = await database.queryRow(
    'SELECT count(*) FROM memberships WHERE group_id = $1 AND NOT is_archived',
    [groupId],
  );
  return row.count;
}
