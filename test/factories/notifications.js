/** An unread notification about buildGroup's group, from an hour before the tests' current time. */
export function buildNotification(overrides) {
  return {
    id: 1,
    type: 'poll_created',
    title: 'Arjun asks where to play',
    body: 'Baner Sunday Cricket',
    groupId: 'group-1',
    groupName: 'Baner Sunday Cricket',
    sport: 'cricket',
    startsAt: null,
    subject: {},
    createdAt: new Date(2027, 4, 1, 9).toISOString(),
    isRead: false,
    ...overrides,
  };
}

export function buildInboxPage(notifications) {
  const unreadCount = notifications.filter((notification) => !notification.isRead).length;
  return { notifications, nextCursor: null, unreadCount };
}
