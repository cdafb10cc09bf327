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

function runCommandAfterCommit({ runSocketCommand, runAfterCommit }, command) {
  runAfterCommit(() => runSocketCommand(command));
}

function announceToRooms(context, audience, announcement) {
  runCommandAfterCommit(context, { method: 'emit', args: ['changed', announcement], ...audience });
}

export function announceToGroup(context, groupId, announcement) {
  announceToRooms(context, { rooms: [getGroupRoom(groupId)] }, announcement);
}

/** Like announceToGroup, without the acting user's phones. */
export function announceToOtherMembers(context, groupId, announcement) {
  const excludedRooms = context.user ? [getUserRoom(context.user.id)] : [];
  announceToRooms(context, { rooms: [getGroupRoom(groupId)], excludedRooms }, announcement);
}

export function announceToUsers(context, userIds, announcement) {
  // socket.io sends to every client when the room list is empty.
  if (userIds.length === 0) return;
  announceToRooms(context, { rooms: userIds.map(getUserRoom) }, announcement);
}

export function subscribeUserToGroup(context, userId, groupId) {
  const rooms = [getUserRoom(userId)];
  runCommandAfterCommit(context, { rooms, method: 'socketsJoin', args: [getGroupRoom(groupId)] });
}

export function unsubscribeUserFromGroup(context, userId, groupId) {
  const rooms = [getUserRoom(userId)];
  runCommandAfterCommit(context, { rooms, method: 'socketsLeave', args: [getGroupRoom(groupId)] });
}
