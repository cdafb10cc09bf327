import { SPORT_NAMES } from '@toli/domain';
import { StyleSheet } from 'react-native';
import { Card, CourtIllustration, SkeletonBlock, Text } from '../../../components';
import { formatRelativeDay, formatTime } from '../../../utils/dates';
import { formatPlayerCount } from '../../members/rosterItems';

function formatGameTime({ status, startsAt }, now) {
  if (status === 'live') return 'Live now';
  return `${formatRelativeDay(startsAt, now)}, ${formatTime(startsAt)}`;
}

export function GroupCard({ group, nextGame, now, onPress }) {
  const gameText = nextGame ? formatGameTime(nextGame, now) : SPORT_NAMES[group.sport];
  return (
    <Card gap="xxs" style={styles.card} onPress={onPress}>
      <CourtIllustration
        sport={group.sport}
        width={140}
        rotationDeg={-24}
        opacity={0.7}
        style={styles.court}
      />
      <Text variant="title" numberOfLines={2}>
        {group.name}
      </Text>
      <Text variant="caption" color="textSubtle">
        {formatPlayerCount(group)} · {gameText}
      </Text>
    </Card>
  );
}

export function GroupCardSkeleton() {
  return (
    <Card gap="sm" style={styles.card}>
      <SkeletonBlock width="90%" height={20} />
      <SkeletonBlock width="65%" height={12} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 82, justifyContent: 'center', paddingRight: 120 },
  court: { position: 'absolute', top: 4, right: -32 },
});
