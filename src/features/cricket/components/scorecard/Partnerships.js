import { View } from 'react-native';
import { Card, Column, Row, SectionHeader, Text } from '../../../../components';
import { createStyles, radius } from '../../../../theme';

/** One batter's runs in a partnership, with a bar that grows from the middle of the row. */
function Contribution({ player, runs = 0, maxRuns, isLeft }) {
  const styles = useStyles();
  return (
    <Column isFlexible gap="xs">
      <Row gap="xs" justify={isLeft ? 'flex-start' : 'flex-end'}>
        <Text variant="caption" color="textSubtle" numberOfLines={1} style={styles.name}>
          {player.shortName}
        </Text>
        <Text variant="caption" weight={600}>
          {runs}
        </Text>
      </Row>
      <Row justify={isLeft ? 'flex-end' : 'flex-start'} style={styles.track}>
        <View style={[styles.bar, { width: `${(runs / maxRuns) * 100}%` }]} />
      </Row>
    </Column>
  );
}

export function Partnerships({ partnerships, getPlayer }) {
  const styles = useStyles();
  const pairs = partnerships.filter(({ batterIds }) => batterIds.length === 2);
  if (pairs.length === 0) return null;
  const maxRuns = Math.max(1, ...pairs.flatMap(({ runsByBatter }) => Object.values(runsByBatter)));

  return (
    <Card gap="md">
      <SectionHeader title="Partnerships" />
      {pairs.map(({ batterIds: [leftId, rightId], runsByBatter, runs, ballCount }, index) => (
        <Row key={index} accessible>
          <Contribution
            player={getPlayer(leftId)}
            runs={runsByBatter[leftId]}
            maxRuns={maxRuns}
            isLeft
          />
          <Text weight={700} align="center" style={styles.total}>
            {runs}{' '}
            <Text variant="caption" color="textSubtle">
              ({ballCount})
            </Text>
          </Text>
          <Contribution
            player={getPlayer(rightId)}
            runs={runsByBatter[rightId]}
            maxRuns={maxRuns}
          />
        </Row>
      ))}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  name: { flexShrink: 1 },
  track: { borderRadius: radius.pill, backgroundColor: colors.surfaceMuted },
  bar: { height: 6, borderRadius: radius.pill, backgroundColor: colors.primary },
  total: { minWidth: 64 },
}));
