/** Returns the members and guests of `group` who have not left or been removed. */
export function listActiveMemberships(group) {
  return group.memberships.filter((membership) => !membership.isArchived);
}

/** Returns the active membership of `userId` in `group`, or undefined. */
export function findUserMembership(group, userId) {
  return listActiveMemberships(group).find((membership) => membership.userId === userId);
}
