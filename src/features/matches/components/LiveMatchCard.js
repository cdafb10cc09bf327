import { useNavigation } from '@react-navigation/native';
import { formatFixture } from '@toli/domain';
import { StyleSheet } from 'react-native';
import { Card, Column, Icon, Row, Text } from '../../../components';
import { spacing, sportIcons } from '../../../theme';
import { useIsTextEnlarged } from '../../../utils/useIsTextEnlarged';
import { openScorer } from '../matchNavigation';
import { formatMatchScores } from '../matchText';
import { LiveBadge } from './LiveBadge';
import { MatchScoreRows } from './MatchScoreRows';

// The characters of both names and both scores that fit on one line of a small phone.
const MAX_ONE_LINE_LENGTH = 20;

function OneLineScore({ match: { teamA, teamB, scores } }) {
  return (
    <Row justify="center">
      <Text variant="bodyStrong" numberOfLines={1} style={styles.teamName}>
        {teamA}
      </Text>
      <Text variant="title" isTabular>
        {scores.A.text} – {scores.B.text}
      </Text>
      <Text variant="bodyStrong" numberOfLines={1} style={styles.teamName}>
        {teamB}
      </Text>
    </Row>
  );
}

function canUseOneLine({ teamA, teamB, scores: { A, B } }) {
  const text = `${teamA}${A.text}${B.text}${teamB}`;
  const isPlainScore = !A.detail && !A.text.includes(' ');
  return isPlainScore && text.length <= MAX_ONE_LINE_LENGTH;
}

/** A live match's current score. It opens the match. */
export function LiveMatchCard({ game, match }) {
  const navigation = useNavigation();
  const isOneLine = !useIsTextEnlarged() && canUseOneLine(match);
  return (
    <Card
      aria-label={`Live: ${formatFixture(match)}. ${formatMatchScores(match)}`}
      style={isOneLine && styles.oneLineCard}
      onPress={() => openScorer(navigation, game.id, match.id)}
    >
      <Row>
        <LiveBadge icon={sportIcons[match.sport]} />
        <Column isFlexible>
          {isOneLine ? <OneLineScore match={match} /> : <MatchScoreRows match={match} />}
        </Column>
        {isOneLine && <Icon name="chevron-right" size={22} color="textSubtle" />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  oneLineCard: { paddingRight: spacing.sm },
  teamName: { flexShrink: 1 },
});
