import {
  formatOverCount,
  formatRunRate,
  getBowlerFigures,
  getCurrentInnings,
  listBowlerOptions,
} from '@toli/domain';
import {
  Avatar,
  Column,
  FieldLabel,
  Icon,
  ListCard,
  ListRow,
  Row,
  Text,
  Touchable,
} from '../../../../components';
import { createStyles, radius, sizes, spacing } from '../../../../theme';
import { useScorerLayout } from '../../useScorerLayout';

function BowlerRow({ player, figures: { legalBallCount, runs, wickets }, restriction, onPress }) {
  const summary = `${formatOverCount(legalBallCount)} · economy ${formatRunRate(runs, legalBallCount)}`;
  return (
    <ListRow
      leading={<Avatar player={player} />}
      title={player.name}
      caption={restriction ?? summary}
      trailing={
        <>
          <Text variant="title" color={restriction ? 'textSubtle' : 'textDefault'} isTabular>
            {wickets}/{runs}
          </Text>
          <Icon
            name={restriction ? 'lock-outline' : 'chevron-right'}
            size={22}
            color="textSubtle"
          />
        </>
      }
      onPress={restriction ? undefined : onPress}
    />
  );
}

function NewBowlerChip({ player, onPress }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={player.name} style={styles.chip} onPress={onPress}>
      <Avatar player={player} size={32} />
      <Text variant="bodyStrong" numberOfLines={1} style={styles.chipLabel}>
        {player.shortName}
      </Text>
    </Touchable>
  );
}

/** The fielding side without the current bowler. Only those who may bowl next are pressable. */
export function BowlerList({ state, getPlayer, onSelect }) {
  const styles = useStyles();
  const { isCompact } = useScorerLayout();
  const innings = getCurrentInnings(state);
  const options = listBowlerOptions(state).filter(({ id }) => id !== innings.bowlerId);
  const newBowlers = options.filter(({ id, restriction }) => !innings.bowling[id] && !restriction);
  const otherBowlers = options
    .filter((option) => !newBowlers.includes(option))
    .sort((first, second) => Number(!second.restriction) - Number(!first.restriction));

  return (
    <Column gap="md" style={isCompact && styles.newBowlersFirst}>
      {otherBowlers.length > 0 && (
        <ListCard>
          {otherBowlers.map(({ id, restriction }) => (
            <BowlerRow
              key={id}
              player={getPlayer(id)}
              figures={getBowlerFigures(innings, id)}
              restriction={restriction}
              onPress={() => onSelect(id)}
            />
          ))}
        </ListCard>
      )}
      {newBowlers.length > 0 && (
        <Column gap="sm">
          <FieldLabel>Yet to bowl</FieldLabel>
          <Row isWrapped>
            {newBowlers.map(({ id }) => (
              <NewBowlerChip key={id} player={getPlayer(id)} onPress={() => onSelect(id)} />
            ))}
          </Row>
        </Column>
      )}
      {options.length === 0 && <Text color="textSubtle">Nobody else is on the fielding side.</Text>}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  newBowlersFirst: { flexDirection: 'column-reverse' },
  chip: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 6,
    paddingRight: sizes.cardInset,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
  chipLabel: { flexShrink: 1 },
}));
