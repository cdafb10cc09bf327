import { computeGameSplit, formatRupees, getRsvpStatus, partitionGoingIds } from '@toli/domain';
import moment from 'moment';
import { formatDayAndTime } from '../../utils/dates';

export const RSVP_LABELS = {
  going: 'Going',
  waitlisted: 'Waitlist',
  not_going: 'Can’t make it',
  unanswered: 'No reply',
};

/** For example "Every Sunday". `weekday` 0 is Sunday. */
export function formatRepeat(weekday) {
  return `Every ${moment.weekdays(weekday)}`;
}

/** For example "Going", or "2nd in line" for a waitlisted player. */
export function formatRsvpStatus(game, membershipId) {
  const status = getRsvpStatus(game, membershipId);
  if (status !== 'waitlisted') return RSVP_LABELS[status];
  const position = partitionGoingIds(game).waitlistIds.indexOf(membershipId) + 1;
  return `${moment.localeData().ordinal(position)} in line`;
}

/** Returns one payer's share, for example "₹182", or null if it is zero. */
export function formatShare(game) {
  const { sharePaise } = computeGameSplit(game);
  return sharePaise > 0 ? formatRupees(sharePaise) : null;
}

/** Returns a chat message with the game's details and a numbered list of its players. */
export function formatPlayerListMessage(game, group, getPlayer) {
  const { goingIds, waitlistIds } = partitionGoingIds(game);
  const sections = [
    { title: game.playerCap ? `Going (${game.playerCap} spots)` : 'Going', ids: goingIds },
    { title: 'Waitlist', ids: waitlistIds },
  ]
    .filter(({ ids }) => ids.length > 0)
    .map(({ title, ids }) =>
      [title, ...ids.map((id, index) => `${index + 1}. ${getPlayer(id).name}`)].join('\n'),
    );
  const heading = [group.name, formatDayAndTime(game.startsAt), game.venue].join('\n');
  return [heading, ...sections, 'Reply in Toli.'].join('\n\n');
}
