import { useNavigation } from '@react-navigation/native';
import { TEAMS } from '@toli/domain';
import { StyleSheet } from 'react-native';
import { Button, Column, IconTile, Row, ScreenFooter, Text } from '../../../components';
import { spacing } from '../../../theme';
import { openScorecard } from '../matchNavigation';
import { MatchScoreRows } from './MatchScoreRows';
import { UndoButton } from './UndoButton';

/** Replaces the keypad when the match has ended. */
export function MatchOverPanel({ session }) {
  const { game, match, roster, canUndo } = session;
  const navigation = useNavigation();
  const hasWinner = TEAMS.includes(match.winner);

  return (
    <ScreenFooter isPanel style={styles.panel}>
      <Row gap="md">
        <IconTile icon={hasWinner ? 'trophy' : 'flag-checkered'} tone="primary" size={44} />
        <Column isFlexible aria-live="polite">
          <Text variant="overline" color="textSubtle">
            Match over
          </Text>
          <Text role="heading" variant="title" numberOfLines={3}>
            {match.resultText}
          </Text>
        </Column>
        {canUndo && <UndoButton session={session} />}
      </Row>
      <MatchScoreRows match={match} />
      <Row>
        {roster.isCaptain && game.status === 'live' && (
          <Button
            label="Next match"
            icon="plus"
            variant="secondary"
            isFlexible
            onPress={() => navigation.replace('NewMatch', { gameId: game.id, mode: 'live' })}
          />
        )}
        <Button
          label="See scorecard"
          isFlexible
          onPress={() => openScorecard(navigation, game.id, match.id)}
        />
      </Row>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({ panel: { gap: spacing.md, paddingTop: spacing.lg } });
