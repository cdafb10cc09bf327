import { getOpponent, getTeamName } from '@toli/domain';
import { View } from 'react-native';
import { Column, Row, TeamBadge, Text } from '../../../components';
import { createStyles } from '../../../theme';
import { AnimatedScore } from '../../matches/components/AnimatedScore';

/** Longer scores are smaller, which leaves room for the team names. */
const SCORE_STYLES_BY_DIGIT_COUNT = { 2: { fontSize: 60 }, 3: { fontSize: 44 } };
const COMPACT_SCORE_STYLES_BY_DIGIT_COUNT = { 2: { fontSize: 48 }, 3: { fontSize: 38 } };

function TeamLabel({ match, team }) {
  const name = getTeamName(match, team);
  return (
    <Column isFlexible align="center" gap="xs">
      <TeamBadge team={team} name={name} size={42} />
      <Text variant="caption" weight={600} align="center" numberOfLines={2}>
        {name}
      </Text>
    </Column>
  );
}

/** The score between the two teams' shields. The losing team's score is subtle. */
export function Scoreline({ match, score, isCompact, isCelebrated }) {
  const styles = useStyles();
  const digitCount = String(Math.max(score.A, score.B)).length;
  const scoreStyles = isCompact ? COMPACT_SCORE_STYLES_BY_DIGIT_COUNT : SCORE_STYLES_BY_DIGIT_COUNT;
  const renderScore = (team) => (
    <AnimatedScore
      value={score[team]}
      variant="scoreLg"
      color={match.winner === getOpponent(team) ? 'textSubtle' : 'textDefault'}
      isCelebrated={isCelebrated}
      style={scoreStyles[digitCount]}
    />
  );

  return (
    <Row
      accessible
      role="group"
      aria-label={`${match.teamA} ${score.A}, ${match.teamB} ${score.B}`}
      gap="xs"
    >
      <TeamLabel match={match} team="A" />
      <Row justify="center" style={styles.score}>
        {renderScore('A')}
        <View style={styles.dash} />
        {renderScore('B')}
      </Row>
      <TeamLabel match={match} team="B" />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  score: { minWidth: 150 },
  dash: { width: 16, height: 6, backgroundColor: colors.borderStrong },
}));
