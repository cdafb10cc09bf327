import { BottomSheet, Button, FieldError, useSheet } from '../../../../components';
import { useResultForm } from '../../useResultForm';
import { ResultFields } from '../setup/ResultFields';

export function EditResultSheet({ session }) {
  const { closeSheet } = useSheet();
  const event = session.events.findLast(({ type }) => type === 'result_entered');
  const { control, submitForm, error } = useResultForm(event.payload, (result) => {
    session.amendEvent(event.id, result);
    closeSheet();
  });

  return (
    <BottomSheet
      title="Edit result"
      footer={
        <>
          <FieldError message={error} />
          <Button label="Save result" onPress={submitForm} />
        </>
      }
    >
      <ResultFields control={control} lineup={session.match} getPlayer={session.roster.getPlayer} />
    </BottomSheet>
  );
}
