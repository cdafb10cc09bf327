import {
  formatInningsScore,
  formatOverCount,
  formatOvers,
  getTeamName,
  listBatters,
  listBowlers,
  listOvers,
} from '@toli/domain';
import { ScrollView, View } from 'react-native';
import { Card, Column, Divider, Row, TeamBadge, Text } from '../../../../components';
import { createStyles, radius } from '../../../../theme';

const TOP_PLAYER_COUNT = 2;
const BAR_HEIGHT = { min: 22, max: 68 };

function OverBars({ overs }) {
  const styles = useStyles();
  const maxRuns = Math.max(1, ...overs.map((over) => over.runs));
  const getBarHeight = (runs) =>
    BAR_HEIGHT.min + ((BAR_HEIGHT.max - BAR_HEIGHT.min) * Math.max(runs, 0)) / maxRuns;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.bars}
    >
      {overs.map(({ index, runs, wickets }) => (
        <Column key={index} gap="xxs" justify="flex-end" style={styles.over}>
          {wickets > 0 && (
            <Text variant="axis" color="danger" weight={700} align="center">
              {wickets > 1 ? `${wickets}W` : 'W'}
            </Text>
          )}
          <Column justify="flex-end" style={[styles.bar, { height: getBarHeight(runs) }]}>
            <Text variant="label" weight={700} align="center">
              {runs}
            </Text>
          </Column>
          <Text variant="axis" color="textSubtle" align="center">
            {index + 1}
          </Text>
        </Column>
      ))}
    </ScrollView>
  );
}

function PlayerLine({ player, value, detail }) {
  const styles = useStyles();
  return (
    <Row gap="xs" align="baseline">
      <Text numberOfLines={1} style={styles.flexible}>
        {player.shortName}
      </Text>
      <Text weight={700}>{value}</Text>
      <Text variant="caption" color="textSubtle">
        ({detail})
      </Text>
    </Row>
  );
}

export function InningsSummaryCard({ match, innings, getPlayer }) {
  const styles = useStyles();
  const teamName = getTeamName(match, innings.team);
  const batters = listBatters(innings).sort((first, second) => second.runs - first.runs);
  const bowlers = listBowlers(innings).sort(
    (first, second) => second.wickets - first.wickets || first.runs - second.runs,
  );

  return (
    <Card gap="sm">
      <Row>
        <TeamBadge team={innings.team} name={teamName} />
        <Text variant="subtitle" numberOfLines={1} style={styles.flexible}>
          {teamName}
        </Text>
        <Text variant="caption" color="textSubtle">
          {formatOverCount(innings.elapsedBallCount)}
        </Text>
        <Text variant="title">{formatInningsScore(innings)}</Text>
      </Row>
      <OverBars overs={listOvers(innings)} />
      <Divider />
      <Row gap="md" align="stretch">
        <Column isFlexible gap="xs">
          {batters.slice(0, TOP_PLAYER_COUNT).map(({ id, runs, ballCount }) => (
            <PlayerLine key={id} player={getPlayer(id)} value={runs} detail={ballCount} />
          ))}
        </Column>
        <View style={styles.separator} />
        <Column isFlexible gap="xs">
          {bowlers.slice(0, TOP_PLAYER_COUNT).map(({ id, wickets, runs, legalBallCount }) => (
            <PlayerLine
              key={id}
              player={getPlayer(id)}
              value={`${wickets}/${runs}`}
              detail={formatOvers(legalBallCount)}
            />
          ))}
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  flexible: { flex: 1 },
  bars: { flexGrow: 1, gap: 6 },
  over: { flexGrow: 1, width: 26 },
  bar: { paddingBottom: 3, borderRadius: radius.xs, backgroundColor: colors.surfaceMuted },
  separator: { width: 1, backgroundColor: colors.border },
}));
