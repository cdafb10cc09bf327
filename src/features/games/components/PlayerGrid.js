import { Avatar, Column, Text, Touchable } from '../../../components';
import { createStyles, radius, spacing } from '../../../theme';
import { getPlayerLabel } from '../../../utils/names';
import { useIsTextEnlarged } from '../../../utils/useIsTextEnlarged';

const COLUMN_COUNT = 6;
const ENLARGED_TEXT_COLUMN_COUNT = 4;
const MAX_ROW_COUNT = 3;
const AVATAR_SIZE = 40;

/** Up to three rows of `players`, the user first. The last cell counts those who do not fit. */
export function PlayerGrid({ players, onPress }) {
  const styles = useStyles();
  const columnCount = useIsTextEnlarged() ? ENLARGED_TEXT_COLUMN_COUNT : COLUMN_COUNT;
  // Rounded down, so that the cells of a row never add up to more than its width.
  const cellStyle = [styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }];
  const maxCellCount = MAX_ROW_COUNT * columnCount;
  const visibleCount = players.length > maxCellCount ? maxCellCount - 1 : players.length;
  const visiblePlayers = [
    ...players.filter((player) => player.isCurrentUser),
    ...players.filter((player) => !player.isCurrentUser),
  ].slice(0, visibleCount);

  return (
    <Touchable style={styles.grid} onPress={onPress}>
      {visiblePlayers.map((player) => (
        <Column key={player.id} gap="xxs" align="center" style={cellStyle}>
          <Avatar player={player} size={AVATAR_SIZE} />
          <Text variant="label" weight={500} color="textSubtle" numberOfLines={1}>
            {getPlayerLabel(player)}
          </Text>
        </Column>
      ))}
      {players.length > visibleCount && (
        <Column gap="xxs" align="center" style={cellStyle}>
          <Column align="center" justify="center" style={styles.overflow}>
            <Text variant="label">+{players.length - visibleCount}</Text>
          </Column>
          <Text variant="label" weight={500} color="textSubtle">
            more
          </Text>
        </Column>
      )}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    marginHorizontal: -spacing.sm,
    paddingBottom: spacing.md,
  },
  cell: { paddingHorizontal: 1 },
  overflow: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
}));
