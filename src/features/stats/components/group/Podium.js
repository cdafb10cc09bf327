import { formatInteger } from '@toli/domain';
import moment from 'moment';
import { View } from 'react-native';
import { Avatar, Column, Icon, Row, Text } from '../../../../components';
import { createStyles, radius, spacing } from '../../../../theme';
import { getPlayerLabel } from '../../../../utils/names';

// From left to right: second, first, third.
const ENTRY_INDEXES = [1, 0, 2];
const STEP_HEIGHTS_BY_RANK = { 1: 140, 2: 108, 3: 92 };

export const PODIUM_SIZE = ENTRY_INDEXES.length;

function EmptyStep({ minHeight }) {
  const styles = useStyles();
  return (
    <Column isFlexible>
      <View style={[styles.step, { minHeight }]} />
    </Column>
  );
}

function PlayerStep({ entry, player, minHeight }) {
  const styles = useStyles();
  const isFirst = entry.rank === 1;
  const color = isFirst ? 'onPrimary' : 'textDefault';
  const name = getPlayerLabel(player);
  const rankText = moment.localeData().ordinal(entry.rank);

  return (
    <Column
      accessible
      aria-label={`${rankText}: ${name}, ${entry.value} in ${entry.caption}`}
      isFlexible
      gap="xs"
      align="center"
    >
      {isFirst && <Icon name="crown" color="accentText" />}
      <Avatar player={player} size={isFirst ? 52 : 44} />
      <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <Column
        align="center"
        justify="space-between"
        style={[styles.step, { minHeight }, isFirst && styles.firstStep]}
      >
        <Column align="center">
          <Text variant="heading" color={color}>
            {formatInteger(entry.value)}
          </Text>
          <Text variant="caption" color={isFirst ? 'onPrimary' : 'textSubtle'} numberOfLines={1}>
            {entry.caption}
          </Text>
        </Column>
        <Text variant="overline" color={color}>
          {rankText}
        </Text>
      </Column>
    </Column>
  );
}

/** Shows the first PODIUM_SIZE of a leaderboard's `entries`. A step without an entry is empty. */
export function Podium({ entries, getPlayer }) {
  const styles = useStyles();

  function renderStep(entryIndex) {
    const entry = entries[entryIndex];
    const minHeight = STEP_HEIGHTS_BY_RANK[entry?.rank ?? entryIndex + 1];
    if (!entry) return <EmptyStep key={entryIndex} minHeight={minHeight} />;
    const player = getPlayer(entry.membershipId);
    return <PlayerStep key={entryIndex} entry={entry} player={player} minHeight={minHeight} />;
  }

  return (
    <Row align="flex-end" style={styles.podium}>
      {ENTRY_INDEXES.map(renderStep)}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  podium: { minHeight: 248, gap: 6 },
  name: { maxWidth: '100%', marginBottom: spacing.xs },
  step: {
    alignSelf: 'stretch',
    paddingVertical: spacing.sm,
    borderTopLeftRadius: radius.md,
    borderTopRightRadius: radius.md,
    backgroundColor: colors.surfaceMuted,
  },
  firstStep: { backgroundColor: colors.primary },
}));
