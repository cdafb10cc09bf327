import { BottomSheet, Button, FieldError, useSheet } from '../../../components';
import { amendEnteredResult } from '../timedSession';
import { useTotalsForm } from '../useTotalsForm';
import { TotalsFields } from './TotalsFields';

/** Corrects the totals of a result that was entered after the game. */
export function TotalsSheet({ session }) {
  const { match, roster, state } = session;
  const { closeSheet } = useSheet();

  function saveTotals(totals) {
    closeSheet();
    amendEnteredResult(session, { totals });
  }

  const { control, error, submitForm } = useTotalsForm({
    teams: match,
    playerIds: state.players,
    totals: state.totals,
    onSave: saveTotals,
  });

  return (
    <BottomSheet
      title="Edit the score"
      caption={state.entries.length > 0 && 'Points in the timeline are added to these'}
      footer={
        <>
          <FieldError message={error} />
          <Button label="Save score" onPress={submitForm} />
        </>
      }
    >
      <TotalsFields control={control} teams={match} playerIds={state.players} roster={roster} />
    </BottomSheet>
  );
}
