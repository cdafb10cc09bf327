import { isTiebreakInPlay, listTennisGames, TEAMS } from '@toli/domain';
import { StyleSheet } from 'react-native';
import { Column, Row, Text } from '../../../components';
import { spacing } from '../../../theme';
import { formatTennisCall } from '../rallyText';
import { EndScrollView } from './EndScrollView';
import { PointChip } from './PointChips';
import { TennisHalf } from './TennisHalf';
import { TennisSetTable } from './TennisSetTable';

function GameProgress({ state }) {
  const lastGame = listTennisGames(state.sets.at(-1)).at(-1) ?? [];
  const rallies = lastGame.at(-1)?.isGameWon ? [] : lastGame;
  return (
    <Row gap="md" style={styles.progress}>
      <Text variant="caption" color="textSubtle">
        {isTiebreakInPlay(state) ? 'Tiebreak' : 'This game'}
      </Text>
      <Column isFlexible>
        <EndScrollView contentContainerStyle={styles.chips}>
          {rallies.map((rally) => (
            <PointChip key={rally.eventId} team={rally.team} label={formatTennisCall(rally)} />
          ))}
          {rallies.length === 0 && (
            <Text variant="caption" weight={600}>
              Love all
            </Text>
          )}
        </EndScrollView>
      </Column>
    </Row>
  );
}

export function TennisBoard({ session, onRally }) {
  return (
    <>
      <TennisSetTable session={session} />
      <GameProgress state={session.state} />
      <Row align="stretch" gap="xs" style={styles.court}>
        {TEAMS.map((team) => (
          <TennisHalf key={team} session={session} team={team} onRally={onRally} />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: 28 },
  chips: { alignItems: 'center', gap: spacing.xs },
  court: { flex: 1, minHeight: 240 },
});
