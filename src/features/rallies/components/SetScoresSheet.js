import {
  findMatchViolation,
  findWinnerBySets,
  getSetNoun,
  listPlayedSets,
  listSetScores,
} from '@toli/domain';
import { useState } from 'react';
import { BottomSheet, Button, FieldError, useSheet } from '../../../components';
import { useSetScoreTexts } from '../useSetScoreTexts';
import { EndedEarlyField } from './EndedEarlyField';
import { SetScoreFields } from './SetScoreFields';

/** Replaces the set scores. A live match continues from them, and a finished one stays finished. */
export function SetScoresSheet({ session: { match, state, outcome, recordEvents } }) {
  const { closeSheet } = useSheet();
  const [isEndedEarly, setIsEndedEarly] = useState(() => !findWinnerBySets(state));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const initialScores = listSetScores(state).slice(0, listPlayedSets(state).length);
  const { rows, scores, changeText } = useSetScoreTexts(state.rules, initialScores);

  const hasResult = Boolean(outcome?.winner);
  const entry = hasResult
    ? { type: 'result_entered', payload: { sets: scores, isEndedEarly } }
    : { type: 'sets_replaced', payload: { sets: scores } };
  const violation = findMatchViolation(state, entry);

  function saveScores() {
    setIsSubmitted(true);
    if (!violation && !recordEvents([entry]).violation) closeSheet();
  }

  return (
    <BottomSheet
      title="Correct the score"
      caption={
        match.enteredLive
          ? `Changing a ${getSetNoun(state.sport)} clears its point history`
          : 'The result and stats follow'
      }
      footer={
        <>
          <FieldError message={isSubmitted ? violation : null} />
          <Button label="Save score" onPress={saveScores} />
        </>
      }
    >
      <SetScoreFields format={state} lineup={match} rows={rows} onChangeText={changeText} />
      {hasResult && <EndedEarlyField value={isEndedEarly} onChange={setIsEndedEarly} />}
    </BottomSheet>
  );
}
