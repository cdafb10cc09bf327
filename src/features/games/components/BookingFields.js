import moment from 'moment';
import { useController } from 'react-hook-form';
import {
  Column,
  FieldLabel,
  Icon,
  ListCard,
  ListRow,
  SwitchRow,
  useDatePicker,
} from '../../../components';
import { sizes } from '../../../theme';
import { formatTime } from '../../../utils/dates';
import { formatRepeat } from '../gameText';
import { DayPicker } from './DayPicker';
import { PlayerCapRow } from './PlayerCapRow';
import { VenueRow } from './VenueRow';

/** The form's date, time, venue, repeat and cap. `series` is that of the game being edited. */
export function BookingFields({ control, series }) {
  const openDatePicker = useDatePicker();
  const { field: startField } = useController({ control, name: 'startsAt' });
  const { field: repeatField } = useController({ control, name: 'isRepeating' });
  const { field: updateSeriesField } = useController({ control, name: 'shouldUpdateSeries' });
  const timeText = formatTime(startField.value);
  const scheduleText = `${formatRepeat(moment(startField.value).day())} at ${timeText}`;

  function pickTime() {
    openDatePicker({
      title: 'Start time',
      mode: 'time',
      value: new Date(startField.value),
      onPick: (date) => startField.onChange(moment(date).startOf('minute').toISOString()),
    });
  }

  return (
    <>
      <Column gap="sm">
        <FieldLabel>When and where</FieldLabel>
        <DayPicker value={startField.value} onChange={startField.onChange} />
      </Column>
      <ListCard>
        <ListRow
          aria-label={`Starts at ${timeText}`}
          icon="clock-outline"
          title={timeText}
          trailing={<Icon name="chevron-down" size={22} color="textSubtle" />}
          minHeight={sizes.control}
          onPress={pickTime}
        />
        <VenueRow control={control} />
        <SwitchRow
          icon="repeat"
          title="Repeat weekly"
          caption={series && !updateSeriesField.value ? formatRepeat(series.weekday) : scheduleText}
          value={repeatField.value}
          onChange={repeatField.onChange}
        />
        {series && repeatField.value && (
          <SwitchRow
            icon="calendar-multiple"
            title="Change later weeks too"
            caption={updateSeriesField.value ? 'They follow this game' : 'Only this game changes'}
            value={updateSeriesField.value}
            onChange={updateSeriesField.onChange}
          />
        )}
        <PlayerCapRow control={control} />
      </ListCard>
    </>
  );
}
