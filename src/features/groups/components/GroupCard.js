import { formatCount, listActiveMemberships, SPORT_NAMES } from '@toli/domain';
import { StyleSheet } from 'react-native';
import { Card, CourtIllustration, Text } from '../../../components';

export function GroupCard({ group, onPress }) {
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
        {formatCount(listActiveMemberships(group).length, 'player')} · {SPORT_NAMES[group.sport]}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 82, justifyContent: 'center', paddingRight: 120 },
  court: { position: 'absolute', top: 4, right: -24 },
});
