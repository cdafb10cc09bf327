import {
  getOpponent,
  getTeamName,
  isMatchTiebreak,
  listPlayedSets,
  listSetScores,
} from '@toli/domain';
import { Card, Divider, Icon, Row, TeamBadge, Text } from '../../../components';
import { createStyles, radius, spacing, typography } from '../../../theme';
import { EnteredLaterBadge } from '../../matches/components/EnteredLaterBadge';
import { PlayDuration } from './PlayDuration';

function SetCell({ state, setIndex, team, isCurrent }) {
  const styles = useStyles();
  const { winner, points } = state.sets[setIndex];
  const hasLost = winner === getOpponent(team);
  const hasTiebreak = winner !== null && points[winner] > 0 && !isMatchTiebreak(state, setIndex);
  return (
    <Row
      gap="none"
      justify="center"
      style={[styles.column, styles.cell, isCurrent && styles.currentCell]}
    >
      <Text
        variant="title"
        weight={hasLost ? 400 : 700}
        color={hasLost ? 'textSubtle' : 'textDefault'}
        isTabular
      >
        {listSetScores(state)[setIndex][team]}
      </Text>
      {hasTiebreak && (
        <Text variant="axis" color="textSubtle" style={styles.tiebreakPoints}>
          {points[team]}
        </Text>
      )}
    </Row>
  );
}

function TeamRow({ session: { match, state, outcome }, team }) {
  const styles = useStyles();
  const name = getTeamName(match, team);
  return (
    <Row gap="xs">
      <Row isFlexible>
        <TeamBadge team={team} name={name} size={24} />
        <Text variant="subtitle" numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        {!outcome && state.serve.team === team && <Icon name="tennis-ball" size={16} />}
        {outcome?.winner === team && <Icon name="trophy" size={16} color="accentText" />}
      </Row>
      {listPlayedSets(state).map((set, index) => (
        <SetCell
          key={index}
          state={state}
          setIndex={index}
          team={team}
          isCurrent={!outcome && set.winner === null}
        />
      ))}
    </Row>
  );
}

export function TennisSetTable({ session }) {
  const styles = useStyles();
  const { match, state, outcome } = session;
  const headingProps = { variant: 'label', color: 'textSubtle', style: styles.heading };
  return (
    <Card gap="sm" style={styles.card}>
      <EnteredLaterBadge match={match} style={styles.badge} />
      <Row gap="xs">
        {outcome ? (
          <Text {...headingProps}>Final score</Text>
        ) : (
          <PlayDuration clock={state.clock} {...headingProps} />
        )}
        {listPlayedSets(state).map((_, index) => (
          <Text
            key={index}
            variant="label"
            color="textSubtle"
            align="center"
            maxFontSizeMultiplier={typography.display.maxScale}
            style={styles.column}
          >
            {isMatchTiebreak(state, index) ? 'TB' : `Set ${index + 1}`}
          </Text>
        ))}
      </Row>
      <TeamRow session={session} team="A" />
      <Divider />
      <TeamRow session={session} team="B" />
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { paddingVertical: spacing.md },
  badge: { alignSelf: 'flex-start' },
  heading: { flex: 1 },
  name: { flexShrink: 1 },
  column: { width: 36 },
  cell: { minHeight: 36, borderRadius: radius.sm },
  currentCell: { backgroundColor: colors.surfaceMuted },
  tiebreakPoints: { marginBottom: spacing.md },
}));
