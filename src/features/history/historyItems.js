import { formatRecord, getUsageMonth, partitionByKey } from '@toli/domain';
import moment from 'moment';

function getMatchMonth(match) {
  return getUsageMonth(match.startsAt);
}

function buildMonthItem(month, monthRecords, now) {
  const monthStart = moment(month, 'YYYY-MM');
  const record = monthRecords.find((candidate) => candidate.month === month);
  return {
    type: 'month',
    key: month,
    title: monthStart.format(monthStart.isSame(now, 'year') ? 'MMMM' : 'MMMM YYYY'),
    note: record && formatRecord(record),
  };
}

/** Returns the list items of History's `pages`: each month's heading, then its matches. */
export function buildHistoryItems(pages, now) {
  const matches = pages.flatMap((page) => page.matches);
  const monthRecords = pages.flatMap((page) => page.monthRecords);
  return partitionByKey(matches, getMatchMonth).flatMap((monthMatches) => [
    buildMonthItem(getMatchMonth(monthMatches[0]), monthRecords, now),
    ...monthMatches.map((match) => ({ type: 'match', key: match.id, match })),
  ]);
}
