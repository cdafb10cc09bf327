import { convertPlayersToSides, getTeamName, isOnBothSides, TEAMS } from '@toli/domain';
import { View } from 'react-native';
import { Column, Row, ScreenList } from '../../../components';
import { createStyles, radius, spacing } from '../../../theme';
import { TeamHeader } from './TeamHeader';
import { TeamPlayerRow } from './TeamPlayerRow';

/** Both teams in one virtualized list: item `index` holds that player of each side. */
export function TeamColumns({
  lineup,
  getPlayer,
  header,
  footer,
  onRename,
  onSwitchSide,
  onOpenMenu,
}) {
  const styles = useStyles();
  const sides = convertPlayersToSides(lineup.players);
  const rowCount = Math.max(sides.A.length, sides.B.length, 1);
  const rows = Array.from({ length: rowCount }, (_, index) => ({
    A: sides.A[index],
    B: sides.B[index],
  }));

  const renderRow = ({ item: idsByTeam, index }) => (
    <Row align="stretch">
      {TEAMS.map((team) => (
        <View key={team} style={[styles.cell, index === rowCount - 1 && styles.lastCell]}>
          {Boolean(idsByTeam[team]) && (
            <TeamPlayerRow
              player={getPlayer(idsByTeam[team])}
              team={team}
              teamName={getTeamName(lineup, team)}
              isShared={isOnBothSides(sides, idsByTeam[team])}
              onSwitchSide={onSwitchSide}
              onOpenMenu={onOpenMenu}
            />
          )}
        </View>
      ))}
    </Row>
  );

  return (
    <ScreenList
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={
        <Column gap="md">
          <Column gap="sm">{header}</Column>
          <Row align="stretch">
            {TEAMS.map((team) => (
              <TeamHeader
                key={team}
                team={team}
                name={getTeamName(lineup, team)}
                playerCount={sides[team].length}
                onPress={() => onRename(team)}
              />
            ))}
          </Row>
        </Column>
      }
      ListFooterComponent={
        <Column gap="md" style={styles.footer}>
          {footer}
        </Column>
      }
    />
  );
}

const useStyles = createStyles((colors) => ({
  cell: {
    flex: 1,
    minHeight: 54,
    paddingHorizontal: spacing.xxs,
    paddingTop: spacing.xxs,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  lastCell: {
    paddingBottom: spacing.xxs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
  footer: { paddingTop: spacing.md },
}));
