import { formatCount, SPORT_NAMES } from '@toli/domain';
import { StyleSheet } from 'react-native';
import { Column, CourtIllustration, Icon, Row, Text } from '../../../components';
import { spacing, sportIcons } from '../../../theme';
import { formatPlayerCount } from '../../members/rosterItems';
import { useGameCounts } from '../useGameCounts';

export function GroupHero({ group }) {
  const gameCount = useGameCounts(group)?.gameCount;
  const gameText = gameCount > 0 ? formatCount(gameCount, 'game') : SPORT_NAMES[group.sport];
  return (
    <Row gap="none" style={styles.hero}>
      <Column isFlexible gap="xs">
        <Text role="heading" variant="heading" numberOfLines={2}>
          {group.name}
        </Text>
        <Row gap="xs">
          <Icon name={sportIcons[group.sport]} size={16} color="textSubtle" />
          <Text color="textSubtle" style={styles.summary}>
            {formatPlayerCount(group)} · {gameText}
          </Text>
        </Row>
      </Column>
      <CourtIllustration
        sport={group.sport}
        width={140}
        rotationDeg={-22}
        color="accentText"
        opacity={0.4}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  hero: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  summary: { flexShrink: 1 },
});
