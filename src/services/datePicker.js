import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

function openDialog({ mode, value, onPick }) {
  DateTimePickerAndroid.open({ mode, value, onValueChange: (event, date) => onPick(date) });
}

function InlinePicker({ label, mode, scheme, value, onChange }) {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      themeVariant={scheme}
      value={value}
      style={{ alignSelf: 'center' }}
      onValueChange={(event, date) => onChange(date)}
    />
  );
}

export const datePicker = Platform.select({ android: { openDialog }, ios: { InlinePicker } });
