/**
 * An announcement is `{ entity, id, seq }`. It carries no data: a client that shows the entity
 * fetches it. Each function here takes a transaction's context and acts after the commit.
 */

export function getUserRoom(userId) {
  return `user:${userId}`;
}

export function getGroupRoom(groupId) {
  return `group:${groupId}`;
}

export function announceToGroup({ io, runAfterCommit }, groupId, announcement) {
  runAfterCommit(() => io.to(getGroupRoom(groupId)).emit('changed', announcement));
}

/** Like announceToGroup, without the acting user's phones. */
export function announceToOtherMembers({ io, runAfterCommit, user }, groupId, announcement) {
  const excludedRooms = user ? [getUserRoom(user.id)] : [];
  runAfterCommit(() =>
    io.to(getGroupRoom(groupId)).except(excludedRooms).emit('changed', announcement),
  );
}

export function announceToUsers({ io, runAfterCommit }, userIds, announcement) {
  // socket.io sends to every client when the room list is empty.
  if (userIds.length === 0) return;
  runAfterCommit(() => io.to(userIds.map(getUserRoom)).emit('changed', announcement));
}

export function subscribeUserToGroup({ io, runAfterCommit }, userId, groupId) {
  runAfterCommit(() => io.in(getUserRoom(userId)).socketsJoin(getGroupRoom(groupId)));
}

export function unsubscribeUserFromGroup({ io, runAfterCommit }, userId, groupId) {
  runAfterCommit(() => io.in(getUserRoom(userId)).socketsLeave(getGroupRoom(groupId)));
}
