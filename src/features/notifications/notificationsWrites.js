export const NOTIFICATION_WRITES = {
  // A range of ids, so that a late "Mark all read" leaves newer notifications unread.
  markNotificationsRead: {
    buildRequest: ({ firstId, lastId }) => ({
      method: 'POST',
      url: '/notifications/read',
      data: { firstId, lastId },
    }),
    describeWrite: ({ firstId, lastId }) => ({
      icon: 'bell-outline',
      title: firstId === lastId ? 'Notification marked read' : 'All notifications marked read',
    }),
  },
};
