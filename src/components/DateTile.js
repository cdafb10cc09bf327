import moment from 'moment';
import { createStyles, radius, sizes } from '../theme';
import { Column } from './Stack';
import { Text } from './Text';

/** A weekday over a day of the month. */
export function DateTile({ time, isHighlighted, style }) {
  const styles = useStyles();
  return (
    <Column
      align="center"
      justify="center"
      style={[styles.tile, style, isHighlighted && styles.highlighted]}
    >
      <Text variant="overline" color={isHighlighted ? 'onInverse' : 'textSubtle'}>
        {moment(time).format('ddd')}
      </Text>
      <Text variant="title" color={isHighlighted ? 'onInverse' : 'textDefault'}>
        {moment(time).format('D')}
      </Text>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    minWidth: sizes.touchTarget,
    minHeight: 46,
    borderRadius: radius.sm,
    backgroundColor: colors.surfaceMuted,
  },
  highlighted: { backgroundColor: colors.inverse, borderColor: colors.inverse },
}));
