import { useState } from 'react';
import { useServices } from '../services/ServicesContext';
import { useTheme } from '../theme';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { useSheet } from './SheetProvider';

function DatePickerSheet({ title, mode, value, onPick }) {
  const { InlinePicker } = useServices().datePicker;
  const { scheme } = useTheme();
  const { closeSheet } = useSheet();
  const [selection, setSelection] = useState(value);

  function handleDone() {
    closeSheet();
    onPick(selection);
  }

  return (
    <BottomSheet title={title} footer={<Button label="Done" onPress={handleDone} />}>
      <InlinePicker
        label={title}
        mode={mode}
        scheme={scheme}
        value={selection}
        onChange={setSelection}
      />
    </BottomSheet>
  );
}

/**
 * Returns `openDatePicker({ title, mode, value, onPick })`. `mode` is `date` or `time`, and `onPick`
 * receives `value` with that part changed. Android has its own dialog; iOS has an inline picker.
 */
export function useDatePicker() {
  const { datePicker } = useServices();
  const { pushSheet } = useSheet();
  return datePicker.openDialog ?? ((options) => pushSheet(<DatePickerSheet {...options} />));
}
