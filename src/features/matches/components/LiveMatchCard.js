import { useNavigation } from '@react-navigation/native';
import { formatFixture } from '@toli/domain';
import { StyleSheet } from 'react-native';
import { Card, Icon, Row, Text } from '../../../components';
import { sportIcons } from '../../../theme';
import { openMatch } from '../matchNavigation';
import { listScoreColumns } from '../matchText';
import { LiveBadge } from './LiveBadge';

/** One line with a live match's current score. It opens the match. */
export function LiveMatchCard({ game, match }) {
  const navigation = useNavigation();
  const score = listScoreColumns(match).at(-1);

  return (
    <Card
      aria-label={`Live: ${formatFixture(match)}, ${score.A} to ${score.B}`}
      onPress={() => openMatch(navigation, game.id, match)}
    >
      <Row>
        <LiveBadge icon={sportIcons[match.sport]} />
        <Text variant="bodyStrong" align="right" numberOfLines={1} style={styles.teamName}>
          {match.teamA}
        </Text>
        <Text variant="title" isTabular>
          {score.A} – {score.B}
        </Text>
        <Text variant="bodyStrong" numberOfLines={1} style={styles.teamName}>
          {match.teamB}
        </Text>
        <Icon name="chevron-right" size={22} color="textSubtle" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ teamName: { flex: 1 } });
