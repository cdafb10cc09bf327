import { SPORT_NAMES } from '@toli/domain';
import { formatTime } from '../../../utils/dates';
import { useGroup } from '../../groups/useGroup';
import { UpcomingGameRow } from './UpcomingGameRow';

/** An upcoming game in a list that spans groups. */
export function ComingUpRow({ game }) {
  const group = useGroup(game.groupId);
  return (
    <UpcomingGameRow
      game={game}
      title={group?.name}
      caption={`${SPORT_NAMES[game.sport]} · ${formatTime(game.startsAt)}`}
    />
  );
}
