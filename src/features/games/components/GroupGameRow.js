import { countOpenSpots, formatCount, listAttendeeIds, partitionGoingIds } from '@toli/domain';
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

function formatTurnout(game) {
  return `${listAttendeeIds(game).length} ${game.isAttendanceSaved ? 'present' : 'going'}`;
}

function TurnoutBar({ game }) {
  const { players } = useRoster(game.groupId);
  const attendeeCount = listAttendeeIds(game).length;
  const remainingCount = Math.max((game.playerCap ?? players.length) - attendeeCount, 0);
  return (
    <Row gap="md" style={styles.turnout}>
      <SegmentBar
        parts={[
          { count: attendeeCount, color: 'primary' },
          { count: remainingCount, color: 'border' },
        ]}
        height={6}
        style={styles.bar}
      />
      <Text variant="caption" color="textSubtle">
        <Text color="textDefault" weight={600}>
          {formatTurnout(game)}
        </Text>
        {game.playerCap !== null && !game.isAttendanceSaved && ` · ${formatAvailability(game)}`}
      </Text>
    </Row>
  );
}

/** An upcoming game in its group's list. The next one to be played also shows how full it is. */
export function GroupGameRow({ game, isNext }) {
  const now = useNow();
  const isSoon = moment(game.startsAt).isSameOrBefore(moment(now).add(1, 'day'), 'day');
  const dayText = isSoon ? formatRelativeDay(game.startsAt, now) : formatDate(game.startsAt);
  const shareText = formatShare(game);
  const captionParts = [
    game.series ? formatRepeat(game.series.weekday) : 'One-off game',
    isNext && shareText && `${shareText} each`,
    !isNext && game.status !== 'cancelled' && formatTurnout(game),
  ];

  return (
    <>
      <UpcomingGameRow
        game={game}
        title={`${dayText}, ${formatTime(game.startsAt)}`}
        caption={captionParts.filter(Boolean).join(' · ')}
        isHighlighted={isNext}
      />
      {isNext && <TurnoutBar game={game} />}
    </>
  );
}

const styles = StyleSheet.create({ turnout: { paddingBottom: spacing.md }, bar: { flex: 1 } });
