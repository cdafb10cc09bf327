import { getEngine, getTeamName, TEAMS } from '@toli/domain';
import { StyleSheet } from 'react-native';
import { Avatar, Card, Divider, Icon, Row, Text } from '../../../components';
import { TeamDot } from './TeamDot';

/** A column shows only if some player has a value for `requiredKey`. */
const COLUMNS = [
  { key: 'serves', label: 'Served', requiredKey: 'serves' },
  { key: 'servesWon', label: 'Won', requiredKey: 'serves' },
  { key: 'winningShots', label: 'Scored', requiredKey: 'winningShots' },
];

function PlayerRow({ player, figures, columns, isPlayerOfMatch }) {
  return (
    <Row gap="xs">
      <Row isFlexible>
        <Avatar player={player} size={28} />
        <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
          {player.name}
        </Text>
        {isPlayerOfMatch && <Icon name="star-circle" size={16} color="accentText" />}
      </Row>
      {columns.map(({ key }, index) => {
        const isLast = index === columns.length - 1;
        return (
          <Text
            key={key}
            weight={isLast ? 700 : 400}
            color={isLast ? 'textDefault' : 'textSubtle'}
            align="right"
            isTabular
            style={styles.cell}
          >
            {figures[key]}
          </Text>
        );
      })}
    </Row>
  );
}

export function PlayerTotals({ session: { match, state, roster } }) {
  const figuresById = getEngine(state.sport).getPlayerFigures(state);
  const columns = COLUMNS.filter(({ requiredKey }) =>
    Object.values(figuresById).some((figures) => figures[requiredKey] > 0),
  );

  return TEAMS.map((team) => (
    <Card key={team} gap="sm">
      <Row gap="xs">
        <Row isFlexible>
          <TeamDot team={team} />
          <Text
            role="heading"
            variant="label"
            color="textSubtle"
            numberOfLines={1}
            style={styles.name}
          >
            {getTeamName(match, team)}
          </Text>
        </Row>
        {columns.map(({ key, label }) => (
          <Text key={key} variant="label" color="textSubtle" align="right" style={styles.cell}>
            {label}
          </Text>
        ))}
      </Row>
      <Divider />
      {state.players[team].map((id) => (
        <PlayerRow
          key={id}
          player={roster.getPlayer(id)}
          figures={figuresById[id]}
          columns={columns}
          isPlayerOfMatch={id === match.playerOfMatchId}
        />
      ))}
    </Card>
  ));
}

const styles = StyleSheet.create({ name: { flexShrink: 1 }, cell: { minWidth: 42 } });
