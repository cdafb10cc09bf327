import { getEngine, getTeamName, isOnBothSides, TEAMS } from '@toli/domain';
import { StyleSheet } from 'react-native';
import { Card, Divider, Icon, Row, TeamBadge, Text } from '../../../components';
import { spacing } from '../../../theme';
import { useColumnScale } from '../../../utils/useColumnScale';
import { isNamedAfterPlayers, listTeamPlayers } from '../matchTeams';

const DEFAULT_CELL_WIDTH = 36;
const MAX_ABBREVIATION_LENGTH = 3;

function Cell({ width = DEFAULT_CELL_WIDTH, ...textProps }) {
  const scale = useColumnScale();
  return (
    <Text
      align="right"
      isTabular
      numberOfLines={1}
      style={{ width: width * scale }}
      {...textProps}
    />
  );
}

function PlayerRow({ player, figures, columns, isPlayerOfMatch, isShared }) {
  const figureTexts = columns.map((column) => `${column.name} ${figures[column.figureName]}`);
  return (
    <Row
      accessible
      role="group"
      aria-label={[player.name, ...figureTexts].join(', ')}
      gap="none"
      style={styles.playerRow}
    >
      <Row isFlexible gap="xs">
        <Text variant="bodyStrong" numberOfLines={2} style={styles.playerName}>
          {player.name}
          {isShared && (
            <Text variant="caption" color="info">
              {' for both sides'}
            </Text>
          )}
        </Text>
        {isPlayerOfMatch && <Icon name="star-circle" size={16} color="accentText" />}
      </Row>
      {columns.map(({ figureName, width }, index) => (
        <Cell
          key={figureName}
          width={width}
          color={index === 0 ? 'textDefault' : 'textSubtle'}
          weight={index === 0 ? 700 : 400}
        >
          {figures[figureName]}
        </Cell>
      ))}
    </Row>
  );
}

function TeamTable({ session, team, columns, figuresById }) {
  const teamName = getTeamName(session.match, team);
  const players = listTeamPlayers(session, team);
  const hasFigures = ({ id }) => columns.some(({ figureName }) => figuresById[id][figureName] > 0);
  const getMainFigure = ({ id }) => figuresById[id][columns[0].figureName];
  const rankedPlayers = players
    .filter(hasFigures)
    .sort((first, second) => getMainFigure(second) - getMainFigure(first));
  const otherNames = players
    .filter((player) => !hasFigures(player))
    .map((player) => player.shortName);
  const hasRows = rankedPlayers.length > 0;
  if (columns.length === 0 && isNamedAfterPlayers(teamName, players)) return null;

  return (
    <Card gap="sm">
      <Row gap="none">
        <TeamBadge team={team} name={teamName} />
        <Text role="heading" variant="subtitle" numberOfLines={1} style={styles.teamName}>
          {teamName}
        </Text>
        {hasRows &&
          columns.map(({ heading, width }) => (
            <Cell key={heading} width={width} aria-hidden variant="label" color="textSubtle">
              {heading}
            </Cell>
          ))}
      </Row>
      {hasRows && <Divider />}
      {rankedPlayers.map((player) => (
        <PlayerRow
          key={player.id}
          player={player}
          figures={figuresById[player.id]}
          columns={columns}
          isShared={isOnBothSides(session.state.players, player.id)}
          isPlayerOfMatch={player.id === session.match.playerOfMatchId}
        />
      ))}
      {otherNames.length > 0 && (
        <Text variant="caption" color="textSubtle">
          {hasRows && 'Also played: '}
          {otherNames.join(', ')}
        </Text>
      )}
    </Card>
  );
}

/**
 * Each team's player totals. `columns` are `{ figureName, heading, name, width }`, the main one
 * first. A column of zeros is left out, and a player without figures is only named.
 */
export function PlayerTables({ session, columns }) {
  const figuresById = getEngine(session.match.sport).getPlayerFigures(session.state);
  const usedColumns = columns.filter(({ figureName }) =>
    Object.values(figuresById).some((figures) => figures[figureName] > 0),
  );
  const legendText = usedColumns
    .filter(({ heading }, index) => index > 0 && heading.length <= MAX_ABBREVIATION_LENGTH)
    .map(({ heading, name }) => `${heading}: ${name.toLowerCase()}`)
    .join(' · ');

  return (
    <>
      {TEAMS.map((team) => (
        <TeamTable
          key={team}
          session={session}
          team={team}
          columns={usedColumns}
          figuresById={figuresById}
        />
      ))}
      {Boolean(legendText) && (
        <Text variant="caption" color="textSubtle" align="center">
          {legendText}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  teamName: { flex: 1, marginLeft: spacing.sm },
  playerRow: { minHeight: 28 },
  playerName: { flexShrink: 1 },
});
