import { getEngine, getTeamName } from '@toli/domain';
import { BottomSheet, Button, Card, Text, useSheet } from '../../../components';
import { MatchScoreRows } from './MatchScoreRows';

function formatOutcomeLabel(match, winner) {
  return winner === 'draw' ? 'End with scores level' : `Leader wins: ${getTeamName(match, winner)}`;
}

/** Ends a match before its rules do: on the current score, or with no result. */
export function EndMatchSheet({ session: { match, state, recordEvents } }) {
  const { closeSheet } = useSheet();
  const { winner } = getEngine(match.sport).getOutcomeByScore(state);

  function endMatch(ending) {
    closeSheet();
    recordEvents([{ type: 'match_ended', payload: { ending } }]);
  }

  return (
    <BottomSheet
      title="End the match now?"
      caption="The scorecard is kept, and you can undo this"
      footer={
        <>
          {winner !== null && (
            <Button
              label={formatOutcomeLabel(match, winner)}
              onPress={() => endMatch('by_score')}
            />
          )}
          <Button label="No result" variant="secondary" onPress={() => endMatch('no_result')} />
        </>
      }
    >
      <Card>
        <MatchScoreRows match={match} />
      </Card>
      <Text color="textSubtle">
        {winner === null && 'It’s too early to name a leader. '}
        With no result, nobody gets a win or a loss.
      </Text>
    </BottomSheet>
  );
}
