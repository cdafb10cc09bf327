import moment from 'moment';
import { useState } from 'react';
import { DateTile, Icon, Row, Text, Touchable, useDatePicker } from '../../../components';
import { createStyles, radius, spacing } from '../../../theme';
import { formatDay } from '../../../utils/dates';

const DAY_COUNT = 5;

/** Returns today if that keeps `time` among the tiles, and otherwise the day that centres it. */
function getFirstDay(time) {
  const today = moment().startOf('day');
  const day = moment(time).startOf('day');
  const dayOffset = day.diff(today, 'days');
  if (dayOffset >= 0 && dayOffset < DAY_COUNT) return today;
  return day.subtract(Math.floor(DAY_COUNT / 2), 'days');
}

/** Five days and a calendar button. `value` is an ISO time, whose time of day is kept. */
export function DayPicker({ value, onChange }) {
  const styles = useStyles();
  const openDatePicker = useDatePicker();
  const [firstDay, setFirstDay] = useState(() => getFirstDay(value));
  const selected = moment(value);
  const times = Array.from({ length: DAY_COUNT }, (_, index) =>
    moment(firstDay).add(index, 'days').hour(selected.hour()).minute(selected.minute()),
  );

  function handlePick(date) {
    setFirstDay(getFirstDay(date));
    onChange(date.toISOString());
  }

  return (
    <Row align="stretch" style={styles.row}>
      {times.map((time) => (
        <Touchable
          key={formatDay(time)}
          role="radio"
          aria-label={formatDay(time)}
          aria-checked={time.isSame(selected, 'day')}
          style={styles.cell}
          onPress={() => onChange(time.toISOString())}
        >
          <DateTile time={time} isHighlighted={time.isSame(selected, 'day')} style={styles.tile} />
        </Touchable>
      ))}
      <Touchable
        aria-label="Pick another date"
        style={[styles.cell, styles.tile, styles.calendarTile]}
        onPress={() =>
          openDatePicker({
            title: 'Date',
            mode: 'date',
            value: selected.toDate(),
            onPick: handlePick,
          })
        }
      >
        <Text variant="overline" color="textSubtle">
          {selected.format('MMM')}
        </Text>
        <Icon name="calendar-month-outline" size={22} />
      </Touchable>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  row: { gap: 6 },
  cell: { flex: 1 },
  tile: {
    minHeight: 60,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  calendarTile: { alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
}));
