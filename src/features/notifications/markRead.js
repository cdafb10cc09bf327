import { enqueueWrite } from '../../sync/enqueueWrite';
import { homeApi } from '../home/homeApi';
import { notificationsApi } from './notificationsApi';

/** Returns a thunk that queues the write, and updates the cached inbox and Home at once. */
function markRangeRead({ firstId, lastId }, getUnreadCount) {
  function updateInbox({ pages }) {
    pages[0].unreadCount = getUnreadCount(pages[0].unreadCount);
    for (const notification of pages.flatMap((page) => page.notifications)) {
      if (notification.id >= firstId && notification.id <= lastId) notification.isRead = true;
    }
  }

  function updateHome(home) {
    home.unreadNotificationCount = getUnreadCount(home.unreadNotificationCount);
  }

  return (dispatch) => {
    dispatch(enqueueWrite('markNotificationsRead', { firstId, lastId }));
    dispatch(notificationsApi.util.updateQueryData('listNotifications', undefined, updateInbox));
    dispatch(homeApi.util.updateQueryData('getHome', undefined, updateHome));
  };
}

/** A thunk that marks the unread notification `id` as read. */
export function markOneRead(id) {
  return markRangeRead({ firstId: id, lastId: id }, (unreadCount) => unreadCount - 1);
}

/** A thunk that marks `newestId` and every older notification as read. */
export function markAllRead(newestId) {
  return markRangeRead({ firstId: 0, lastId: newestId }, () => 0);
}
