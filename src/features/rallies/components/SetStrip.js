import { formatScoreline, getSetName } from '@toli/domain';
import { Column, Icon, Row, Text } from '../../../components';
import { createStyles, radius, spacing, teamTones } from '../../../theme';
import { EndScrollView } from './EndScrollView';

const MIN_TILE_COUNT = 3;

function SetTile({ name, set, isCurrent }) {
  const styles = useStyles();
  const color = isCurrent ? 'textDefault' : 'textSubtle';
  return (
    <Column align="center" justify="center" style={[styles.tile, isCurrent && styles.currentTile]}>
      <Row gap="xs">
        {Boolean(set?.winner) && (
          <Icon name="circle" size={11} color={teamTones[set.winner].fill} />
        )}
        <Text variant="label" color={color}>
          {name}
        </Text>
      </Row>
      <Text variant="title" color={color} isTabular>
        {set ? formatScoreline(set.score) : '–'}
      </Text>
    </Column>
  );
}

export function SetStrip({ state }) {
  const styles = useStyles();
  const { sets } = state;
  return (
    <EndScrollView style={styles.strip} contentContainerStyle={styles.tiles}>
      {Array.from({ length: Math.max(sets.length, MIN_TILE_COUNT) }, (_, index) => (
        <SetTile
          key={index}
          name={getSetName(state, index)}
          set={sets[index]}
          isCurrent={index === sets.length - 1}
        />
      ))}
    </EndScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  tiles: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  tile: {
    flexGrow: 1,
    width: 76,
    minHeight: 54,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  currentTile: { borderWidth: 2, borderColor: colors.textDefault },
}));
