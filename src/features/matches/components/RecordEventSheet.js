import { BottomSheet, Button, useSheet } from '../../../components';

/** A sheet whose button records `event`. It stays open if the playing rules refuse the event. */
export function RecordEventSheet({ session, event, submitLabel, ...sheetProps }) {
  const { closeSheet } = useSheet();

  function handleSubmit() {
    if (!session.recordEvents([event]).violation) closeSheet();
  }

  return (
    <BottomSheet footer={<Button label={submitLabel} onPress={handleSubmit} />} {...sheetProps} />
  );
}
