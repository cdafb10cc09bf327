import { useSelector } from 'react-redux';
import { Avatar, Column, DateTile, Icon, Row, Text } from '../../../components';
import { createStyles, radius, sportIcons } from '../../../theme';
import { useRoster } from '../../groups/useRoster';
import { useListCountedGamesQuery } from '../plansApi';
import { selectOwnedGroups } from '../usageSelectors';

const TILE_COUNT = 5;

/** Renders TILE_COUNT tiles. One whose item is not on this phone shows a check mark. */
function UsedTiles({ items, renderItem }) {
  const styles = useStyles();
  return Array.from({ length: TILE_COUNT }, (_, index) => (
    <Column key={index} style={styles.tile}>
      {items[index] ? renderItem(items[index]) : <Icon name="check" size={22} color="textSubtle" />}
    </Column>
  ));
}

function GroupTiles() {
  return (
    <UsedTiles
      items={useSelector(selectOwnedGroups)}
      renderItem={(group) => <Icon name={sportIcons[group.sport]} size={24} />}
    />
  );
}

function MemberTiles({ group }) {
  const { players } = useRoster(group.id);
  return <UsedTiles items={players} renderItem={(player) => <Avatar player={player} />} />;
}

function GameTiles() {
  const { data, isSuccess } = useListCountedGamesQuery();
  return (
    <UsedTiles
      items={isSuccess ? data.startTimes : []}
      renderItem={(time) => <DateTile time={time} />}
    />
  );
}

const TILES_BY_LIMIT = {
  groupCount: GroupTiles,
  memberCount: MemberTiles,
  monthlyGameCount: GameTiles,
};

/** Shows the groups, players or games that count toward the limit, then the locked next one. */
export function LimitTiles({ violation, group }) {
  const styles = useStyles();
  const Tiles = TILES_BY_LIMIT[violation.limitName];
  return (
    <Row aria-hidden align="stretch" style={styles.tiles}>
      <Tiles group={group} />
      <Column style={[styles.tile, styles.lockedTile]}>
        {violation.isBonusAvailable ? (
          <Text variant="title" color="accentText">
            +1
          </Text>
        ) : (
          <Icon name="lock-outline" size={22} color="accentText" />
        )}
      </Column>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  tiles: { gap: 6 },
  tile: {
    flex: 1,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.surfaceMuted,
  },
  lockedTile: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accentText,
    backgroundColor: colors.primarySubtle,
  },
}));
