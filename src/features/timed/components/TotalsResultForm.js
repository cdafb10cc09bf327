import { convertPlayersToSides, parseEnteredPoints } from '@toli/domain';
import { useWatch } from 'react-hook-form';
import { SectionHeader } from '../../../components';
import { ResultFrame } from '../../matches/components/ResultFrame';
import { formatSaveLabel } from '../timedText';
import { useTotalsForm } from '../useTotalsForm';
import { TotalsFields } from './TotalsFields';

/** Enter result, for a sport with too many points to list one by one. */
export function TotalsResultForm({ setup }) {
  const { lineup, roster, initialRules } = setup;
  const playerIds = convertPlayersToSides(lineup.players);
  const { control, error, isDirty, submitForm } = useTotalsForm({
    teams: lineup,
    playerIds,
    onSave: (totals) =>
      setup.createMatch({
        rulesJson: initialRules,
        events: [{ type: 'result_entered', payload: { totals } }],
      }),
  });
  const [A, B] = useWatch({ control, name: ['A.points', 'B.points'] }).map(
    (text) => parseEnteredPoints(text).points,
  );
  const isScoreValid = A !== undefined && B !== undefined;

  return (
    <ResultFrame
      setup={setup}
      submitLabel={isScoreValid ? formatSaveLabel(lineup, { A, B }) : 'Save result'}
      error={error}
      isDirty={isDirty}
      onSubmit={submitForm}
    >
      <SectionHeader title="Final score" />
      <TotalsFields control={control} teams={lineup} playerIds={playerIds} roster={roster} />
    </ResultFrame>
  );
}
