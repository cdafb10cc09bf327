import moment from 'moment';
import { StyleSheet } from 'react-native';
import { Avatar, Badge, Row, Text } from '../../../components';
import { formatDate, formatTime } from '../../../utils/dates';
import { getPlayerLabel } from '../../../utils/names';

function formatAskedDay(createdAt, now) {
  if (moment(createdAt).isSameOrAfter(now, 'day')) return 'today';
  const isYesterday = moment(createdAt).add(1, 'day').isSame(now, 'day');
  return isYesterday ? 'yesterday' : `on ${formatDate(createdAt)}`;
}

function ClosingBadge({ closesAt, now }) {
  if (moment(closesAt).isSame(now, 'day')) {
    return <Badge label={`Closes ${formatTime(closesAt)}`} icon="clock-outline" tone="warning" />;
  }
  return <Badge label={`Closes ${formatDate(closesAt)}`} icon="clock-outline" />;
}

export function PollHeader({ poll, author, now }) {
  return (
    <Row>
      <Avatar player={author} size={28} initialCount={1} />
      <Text variant="caption" color="textSubtle" numberOfLines={2} style={styles.byline}>
        <Text color="textDefault" weight={600}>
          {getPlayerLabel(author)}
        </Text>
        {` asked ${formatAskedDay(poll.createdAt, now)}`}
      </Text>
      {poll.closesAt !== null && <ClosingBadge closesAt={poll.closesAt} now={now} />}
    </Row>
  );
}

const styles = StyleSheet.create({ byline: { flex: 1 } });
