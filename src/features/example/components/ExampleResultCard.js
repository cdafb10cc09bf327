import { useNavigation } from '@react-navigation/native';
import { computeGameSplit, formatRupees, formatSplitFormula } from '@toli/domain';
import { StyleSheet } from 'react-native';
import { ListCard, ListRow, Touchable } from '../../../components';
import { spacing } from '../../../theme';
import { PastGameCard, PastGameSummary } from '../../games/components/PastGameCard';
import { useRoster } from '../../groups/useRoster';

/** A past game of the example group, with shortcuts to what a visitor might not find. */
export function ExampleResultCard({ game }) {
  const navigation = useNavigation();
  const { getPlayer } = useRoster(game.groupId);
  const gameId = game.id;
  const match = game.matches.at(-1);
  const split = computeGameSplit(game);

  // The example's next game is in the past from its start until the next refresh.
  if (!match) return <PastGameCard game={game} />;

  return (
    <ListCard style={styles.card}>
      <Touchable
        style={styles.summary}
        onPress={() => navigation.navigate('GameDetail', { gameId })}
      >
        <PastGameSummary game={game} />
      </Touchable>
      <ListRow
        icon="star-outline"
        title="Match card"
        caption={`Starring ${getPlayer(match.playerOfMatchId).name}`}
        hasChevron
        onPress={() => navigation.navigate('MatchCard', { gameId, matchId: match.id })}
      />
      <ListRow
        icon="wallet-outline"
        title="Cost split"
        caption={`${formatSplitFormula(split)} = ${formatRupees(split.sharePaise)} each`}
        hasChevron
        onPress={() => navigation.navigate('Payments', { gameId })}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
  summary: { gap: spacing.xs, paddingVertical: spacing.md },
});
