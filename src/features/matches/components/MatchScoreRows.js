import { getOpponent, getTeamName, TEAMS } from '@toli/domain';
import { StyleSheet } from 'react-native';
import { Column, Row, TeamBadge, Text } from '../../../components';
import { listScoreColumns } from '../matchText';

const REGULAR_SIZE = { badgeSize: 22, nameVariant: 'body', scoreVariant: 'title', scoreWidth: 24 };
const LARGE_SIZE = {
  badgeSize: 40,
  nameVariant: 'subtitle',
  scoreVariant: 'display',
  scoreWidth: 48,
};
// Several sets in the display size would leave no room for the names.
const THREE_SET_SIZE = { ...LARGE_SIZE, scoreVariant: 'heading', scoreWidth: 40 };
const FIVE_SET_SIZE = { ...LARGE_SIZE, scoreVariant: 'title', scoreWidth: 26 };

function getSize(isLarge, columnCount) {
  if (!isLarge) return REGULAR_SIZE;
  if (columnCount === 1) return LARGE_SIZE;
  return columnCount <= 3 ? THREE_SET_SIZE : FIVE_SET_SIZE;
}

function TeamScoreRow({ match, team, isLarge, isCompact }) {
  const name = getTeamName(match, team);
  const opponent = getOpponent(team);
  const hasLost = match.winner === opponent;
  const { detail } = match.scores[team];
  const columns = listScoreColumns(match);
  const hasSets = columns.length > 1;
  const { badgeSize, nameVariant, scoreVariant, scoreWidth } = getSize(isLarge, columns.length);

  return (
    <Row>
      {!isCompact && <TeamBadge team={team} name={name} size={badgeSize} />}
      <Text
        variant={nameVariant}
        weight={hasLost ? 400 : 600}
        color={hasLost ? 'textSubtle' : 'textDefault'}
        numberOfLines={isLarge ? 2 : 1}
        style={styles.name}
      >
        {name}
      </Text>
      {!isCompact && Boolean(detail) && (
        <Text variant="caption" color="textSubtle">
          {detail}
        </Text>
      )}
      {columns.map((column, index) => {
        const isSubtle = hasSets ? Number(column[team]) < Number(column[opponent]) : hasLost;
        return (
          <Text
            key={index}
            variant={scoreVariant}
            color={isSubtle ? 'textSubtle' : 'textDefault'}
            weight={isSubtle ? 500 : 700}
            align="right"
            isTabular
            style={{ minWidth: scoreWidth }}
          >
            {column[team]}
          </Text>
        );
      })}
    </Row>
  );
}

/**
 * A row for each team with its score. The losing side, or the loser of each set, is subtle.
 * `isCompact` omits the team badges and the scores' details.
 */
export function MatchScoreRows({ match, isLarge = false, isCompact = false }) {
  return (
    <Column gap={isLarge ? 'md' : 'xs'}>
      {TEAMS.map((team) => (
        <TeamScoreRow
          key={team}
          match={match}
          team={team}
          isLarge={isLarge}
          isCompact={isCompact}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
