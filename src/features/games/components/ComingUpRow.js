import { SPORT_NAMES } from '@toli/domain';
import moment from 'moment';
import { formatDate, formatTime } from '../../../utils/dates';
import { useGroup } from '../../groups/useGroup';
import { UpcomingGameRow } from './UpcomingGameRow';

// Beyond this many days, the tile's day of the month is ambiguous without its month.
const MAX_UNDATED_DAYS = 14;

/** An upcoming game in a list that spans groups. */
export function ComingUpRow({ game }) {
  const group = useGroup(game.groupId);
  const timeText = formatTime(game.startsAt);
  const isDistant = moment(game.startsAt).diff(moment(), 'days') > MAX_UNDATED_DAYS;
  const startText = isDistant ? `${formatDate(game.startsAt)}, ${timeText}` : timeText;
  return (
    <UpcomingGameRow
      game={game}
      title={group?.name}
      caption={`${SPORT_NAMES[game.sport]} · ${startText}`}
    />
  );
}
