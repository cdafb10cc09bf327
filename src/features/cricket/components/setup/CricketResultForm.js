import { getMaxPlayersPerSide } from '@toli/domain';
import { ResultFrame } from '../../../matches/components/ResultFrame';
import { useResultForm } from '../../useResultForm';
import { ResultFields } from './ResultFields';

export function CricketResultForm({ setup }) {
  const { lineup, roster, initialRules, createMatch } = setup;
  const emptyResult = {
    battingFirst: 'A',
    playersPerSide: getMaxPlayersPerSide(lineup),
    scores: { A: {}, B: {} },
    performances: [],
  };
  const { control, submitForm, isDirty, error } = useResultForm(emptyResult, (payload) =>
    createMatch({ rulesJson: initialRules, events: [{ type: 'result_entered', payload }] }),
  );

  return (
    <ResultFrame
      setup={setup}
      submitLabel="Save result"
      error={error}
      isDirty={isDirty}
      onSubmit={submitForm}
    >
      <ResultFields control={control} lineup={lineup} getPlayer={roster.getPlayer} />
    </ResultFrame>
  );
}
