import { findRallyResultViolation, getMatchOutcome, reduceMatch } from '@toli/domain';
import { useState } from 'react';
import { SectionHeader } from '../../../components';
import { ResultFrame } from '../../matches/components/ResultFrame';
import { useSetScoreTexts } from '../useSetScoreTexts';
import { EndedEarlyField } from './EndedEarlyField';
import { RallyRuleFields } from './RallyRuleFields';
import { SetScoreFields } from './SetScoreFields';

function formatSubmitLabel(match, resultEvent) {
  const { winner, marginText } = getMatchOutcome(reduceMatch(match, [resultEvent]));
  return winner === 'draw' ? 'Save as a draw' : `Save ${marginText} win`;
}

export function RallyResultForm({ setup }) {
  const { sport, lineup, initialRules, createMatch } = setup;
  const [rules, setRules] = useState(initialRules);
  const [isEndedEarly, setIsEndedEarly] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { rows, scores, isBlank, changeText } = useSetScoreTexts(rules);

  const match = { sport, rulesJson: rules, players: lineup.players };
  const resultEvent = { type: 'result_entered', payload: { sets: scores, isEndedEarly } };
  const violation = findRallyResultViolation({ sport, rules }, resultEvent.payload);

  function saveResult() {
    setIsSubmitted(true);
    if (!violation) createMatch({ rulesJson: rules, events: [resultEvent] });
  }

  return (
    <ResultFrame
      setup={setup}
      submitLabel={violation ? 'Save result' : formatSubmitLabel(match, resultEvent)}
      error={isSubmitted ? violation : null}
      isDirty={!isBlank}
      onSubmit={saveResult}
    >
      <SectionHeader title="Final score" />
      <SetScoreFields
        format={{ sport, rules }}
        lineup={lineup}
        rows={rows}
        onChangeText={changeText}
      />
      <EndedEarlyField value={isEndedEarly} onChange={setIsEndedEarly} />
      <SectionHeader title="What you played" />
      <RallyRuleFields sport={sport} rules={rules} onChange={setRules} />
    </ResultFrame>
  );
}
