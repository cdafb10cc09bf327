import { useState } from 'react';
import { Avatar, Chip, Column, Icon, Row, Text, Touchable } from '../../../components';
import { createStyles, radius, sizes, spacing } from '../../../theme';
import { getPlayerLabel } from '../../../utils/names';

const PAGE_SIZE = 12;

export function SittingOutCard({ players, isCostShared, onSelect }) {
  const styles = useStyles();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <Row isWrapped style={styles.card}>
      <Column style={players.length === 1 ? styles.inlineHeading : styles.heading}>
        <Text role="heading" variant="bodyStrong">
          Sitting out
        </Text>
        <Text variant="caption" color="textSubtle">
          {isCostShared ? 'Still sharing the cost' : 'Tap to bring them in'}
        </Text>
      </Column>
      {players.slice(0, visibleCount).map((player) => (
        <Touchable
          key={player.id}
          aria-label={`Bring in ${player.name}`}
          style={styles.chip}
          onPress={() => onSelect(player)}
        >
          <Avatar player={player} size={32} />
          <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
            {getPlayerLabel(player)}
          </Text>
          <Icon name="plus" size={18} color="textSubtle" />
        </Touchable>
      ))}
      {players.length > visibleCount && (
        <Chip
          label={`${players.length - visibleCount} more`}
          hasMenu
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    padding: sizes.cardInset,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
  heading: { width: '100%' },
  inlineHeading: { flexGrow: 1 },
  chip: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 5,
    paddingRight: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  name: { flexShrink: 1 },
}));
