import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { createStyles, radius, sizes } from '../theme';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows with dividers between them. */
export function ListCard({ style, children }) {
  const styles = useStyles();
  return (
    <Card style={[styles.card, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** One row's slice of a ListCard, for the items of a virtualized list. */
export function ListCardItem({ isFirst, isLast, hasDivider = !isFirst, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {hasDivider && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { paddingVertical: 0 },
  item: {
    paddingHorizontal: sizes.cardInset,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstItem: { borderTopWidth: 1, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  lastItem: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
}));
