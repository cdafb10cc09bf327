import moment from 'moment';
import { getNotificationType } from './notificationTypes';

const TIME_FORMATS = {
  sameDay: 'h:mm a',
  lastDay: '[yesterday]',
  lastWeek: 'ddd',
  sameElse: 'D MMM',
};

/** Notifications with the same key ask for the same reply, payment or confirmation. */
function getActionKey(notification) {
  const { gameId, membershipId } = notification.subject;
  return [getNotificationType(notification).action, gameId, membershipId].join();
}

/**
 * Returns the list items for `notifications`, which are newest first. `isFirst` and `isLast` bound
 * an item's section. `isRepeated` marks an item whose action a newer item already offers.
 */
export function buildInboxItems(notifications, now) {
  const actionKeys = notifications.map(getActionKey);
  const sectionTitles = notifications.map(({ createdAt }) =>
    moment(createdAt).isSameOrAfter(now, 'day') ? 'Today' : 'Earlier',
  );
  return notifications.map((notification, index) => ({
    notification,
    sectionTitle: sectionTitles[index],
    isFirst: sectionTitles[index] !== sectionTitles[index - 1],
    isLast: sectionTitles[index] !== sectionTitles[index + 1],
    isRepeated: actionKeys.indexOf(actionKeys[index]) < index,
    timeText: moment(notification.createdAt).calendar(now, TIME_FORMATS),
  }));
}
