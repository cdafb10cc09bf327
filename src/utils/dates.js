import moment from 'moment';

const DAY_FORMAT = 'ddd D MMM';

/** For example "Sun 17 Jan". */
export function formatDay(time) {
  return moment(time).format(DAY_FORMAT);
}

/** For example "17 Jan". */
export function formatDate(time) {
  return moment(time).format('D MMM');
}

/** For example "17 Jan 2027". */
export function formatFullDate(time) {
  return moment(time).format('D MMM YYYY');
}

/** For example "7:00 am". */
export function formatTime(time) {
  return moment(time).format('h:mm a');
}

/** For example "Sun 17 Jan, 7:00 am". */
export function formatDayAndTime(time) {
  return `${formatDay(time)}, ${formatTime(time)}`;
}

/** Returns "Today", "Tomorrow" or "Yesterday" relative to `now`, and otherwise formatDay(time). */
export function formatRelativeDay(time, now) {
  return moment(time).calendar(now, {
    sameDay: '[Today]',
    nextDay: '[Tomorrow]',
    lastDay: '[Yesterday]',
    nextWeek: DAY_FORMAT,
    lastWeek: DAY_FORMAT,
    sameElse: DAY_FORMAT,
  });
}
