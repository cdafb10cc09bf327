import { formatOvers, formatRunRate } from '@toli/domain';
import { StyleSheet } from 'react-native';
import { Card, Divider, Text } from '../../../../components';
import { spacing } from '../../../../theme';
import { TableHeader, TableRow } from './TableRow';

const COLUMNS = [
  { title: 'O', width: 34, getValue: (bowler) => formatOvers(bowler.legalBallCount) },
  { title: 'M', width: 28, getValue: (bowler) => bowler.maidenCount },
  { title: 'R', width: 34, getValue: (bowler) => bowler.runs },
  { title: 'W', width: 30, isEmphasized: true, getValue: (bowler) => bowler.wickets },
  {
    title: 'Econ',
    width: 54,
    getValue: (bowler) => formatRunRate(bowler.runs, bowler.legalBallCount),
  },
];

export function BowlingTable({ bowlers, getPlayer }) {
  if (bowlers.length === 0) return null;
  return (
    <Card style={styles.card}>
      <TableHeader title="Bowler" columns={COLUMNS} />
      <Divider />
      {bowlers.map((bowler) => (
        <TableRow key={bowler.id} columns={COLUMNS} figures={bowler}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {getPlayer(bowler.id).name}
          </Text>
        </TableRow>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xxs } });
