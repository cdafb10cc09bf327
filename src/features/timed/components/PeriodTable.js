import {
  getOpponent,
  getPeriodAbbreviation,
  getTeamName,
  listPeriodScores,
  TEAMS,
} from '@toli/domain';
import { StyleSheet } from 'react-native';
import { Column, Divider, Row, Text } from '../../../components';

function Cell(textProps) {
  return <Text align="right" isTabular numberOfLines={1} style={styles.cell} {...textProps} />;
}

/** Each team's points by period. It is empty for a match of one period. */
export function PeriodTable({ match, state }) {
  const periodScores = listPeriodScores(state);
  if (periodScores.length < 2) return null;

  return (
    <Column gap="sm">
      <Divider />
      <Row gap="none" justify="flex-end">
        {periodScores.map(({ period }) => (
          <Cell key={period} variant="label" color="textSubtle">
            {getPeriodAbbreviation(state.rules, period)}
          </Cell>
        ))}
      </Row>
      {TEAMS.map((team) => (
        <Row key={team} gap="none">
          <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
            {getTeamName(match, team)}
          </Text>
          {periodScores.map(({ period, score }) => {
            const hasWon = score[team] > score[getOpponent(team)];
            return (
              <Cell
                key={period}
                color={hasWon ? 'textDefault' : 'textSubtle'}
                weight={hasWon ? 700 : 400}
              >
                {score[team]}
              </Cell>
            );
          })}
        </Row>
      ))}
      {state.entries.some((entry) => !entry.clock) && (
        <Text variant="caption" color="textSubtle">
          Entries without a minute count only in the total.
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 }, cell: { width: 38, flexShrink: 1 } });
