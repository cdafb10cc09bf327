import moment from 'moment';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  Button,
  Column,
  FieldError,
  ListCard,
  Row,
  SwitchRow,
  useDatePicker,
} from '../../../components';
import { sizes } from '../../../theme';
import { formatDay, formatTime } from '../../../utils/dates';

const DEFAULT_CLOSING_HOUR = 21;

const PARTS = [
  { mode: 'date', title: 'Closing date', icon: 'calendar-outline', formatValue: formatDay },
  { mode: 'time', title: 'Closing time', icon: 'clock-outline', formatValue: formatTime },
];

function getDefaultClosingTime() {
  return moment().add(1, 'day').hour(DEFAULT_CLOSING_HOUR).startOf('hour').toDate();
}

export function ClosingTimeField({ control }) {
  const openDatePicker = useDatePicker();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'closesAt' });

  return (
    <Column gap="sm">
      <ListCard>
        <SwitchRow
          title="Set a closing time"
          caption={value ? 'Voting stops by itself' : 'Or close it yourself later'}
          value={value !== null}
          onChange={(isEnabled) => onChange(isEnabled ? getDefaultClosingTime() : null)}
        />
        {value && (
          <Row style={styles.parts}>
            {PARTS.map(({ mode, title, icon, formatValue }) => (
              <Button
                key={mode}
                label={formatValue(value)}
                aria-label={`${title}, ${formatValue(value)}`}
                icon={icon}
                variant="secondary"
                isSmall
                isFlexible
                onPress={() => openDatePicker({ title, mode, value, onPick: onChange })}
              />
            ))}
          </Row>
        )}
      </ListCard>
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}

const styles = StyleSheet.create({ parts: { paddingVertical: sizes.cardInset } });
