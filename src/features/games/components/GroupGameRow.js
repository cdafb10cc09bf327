import { countOpenSpots, formatCount, partitionGoingIds } from '@toli/domain';
import moment from 'moment';
import { StyleSheet } from 'react-native';
import { Row, SegmentBar, Text } from '../../../components';
import { spacing } from '../../../theme';
import { formatDate, formatRelativeDay, formatTime } from '../../../utils/dates';
import { useNow } from '../../../utils/useNow';
import { useRoster } from '../../groups/useRoster';
import { formatRepeat, formatShare } from '../gameText';
import { UpcomingGameRow } from './UpcomingGameRow';

function formatAvailability(game) {
  const { waitlistIds } = partitionGoingIds(game);
  if (waitlistIds.length > 0) return `${waitlistIds.length} waiting`;
  const spotCount = countOpenSpots(game);
  return spotCount === 0 ? 'Full' : `${formatCount(spotCount, 'spot')} left`;
}

function TurnoutBar({ game, goingCount }) {
  const { players } = useRoster(game.groupId);
  const remainingCount = Math.max((game.playerCap ?? players.length) - goingCount, 0);
  return (
    <Row gap="md" style={styles.turnout}>
      <SegmentBar
        parts={[
          { count: goingCount, color: 'primary' },
          { count: remainingCount, color: 'border' },
        ]}
        height={6}
        style={styles.bar}
      />
      <Text variant="caption" color="textSubtle">
        <Text color="textDefault" weight={600}>{`${goingCount} going`}</Text>
        {game.playerCap !== null && ` · ${formatAvailability(game)}`}
      </Text>
    </Row>
  );
}

/** An upcoming game in its group's list. The next one to be played also shows how full it is. */
export function GroupGameRow({ game, isNext }) {
  const now = useNow();
  const goingCount = partitionGoingIds(game).goingIds.length;
  const isSoon = moment(game.startsAt).isSameOrBefore(moment(now).add(1, 'day'), 'day');
  const dayText = isSoon ? formatRelativeDay(game.startsAt, now) : formatDate(game.startsAt);
  const shareText = formatShare(game);
  const captionParts = [
    game.series ? formatRepeat(game.series.weekday) : 'One-off game',
    isNext && shareText && `${shareText} each`,
    !isNext && game.status !== 'cancelled' && `${goingCount} going`,
  ];

  return (
    <>
      <UpcomingGameRow
        game={game}
        title={`${dayText}, ${formatTime(game.startsAt)}`}
        caption={captionParts.filter(Boolean).join(' · ')}
        isHighlighted={isNext}
      />
      {isNext && <TurnoutBar game={game} goingCount={goingCount} />}
    </>
  );
}

const styles = StyleSheet.create({ turnout: { paddingBottom: spacing.md }, bar: { flex: 1 } });
