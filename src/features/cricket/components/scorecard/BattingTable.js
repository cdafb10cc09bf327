import {
  formatDismissal,
  formatExtras,
  formatInningsScore,
  formatOverCount,
  formatRunRate,
  formatStrikeRate,
  listBatters,
  sumExtras,
  sumField,
} from '@toli/domain';
import { StyleSheet } from 'react-native';
import { Card, Divider, Icon, Row, Text } from '../../../../components';
import { spacing } from '../../../../theme';
import { TableHeader, TableRow } from './TableRow';

const COLUMNS = [
  { title: 'R', width: 32, isEmphasized: true, getValue: (batter) => batter.runs },
  { title: 'B', width: 32, getValue: (batter) => batter.ballCount },
  { title: '4s', width: 30, getValue: (batter) => batter.fourCount },
  { title: '6s', width: 30, getValue: (batter) => batter.sixCount },
  { title: 'SR', width: 54, getValue: (batter) => formatStrikeRate(batter.runs, batter.ballCount) },
];

// A summary's value aligns with the runs column, and its note spans the columns after that.
const NOTE_WIDTH = sumField(COLUMNS.slice(1), 'width');

function BatterRow({ batter, getPlayer, isPlayerOfMatch }) {
  const { dismissal, isRetired } = batter;
  const notOutText = isRetired ? 'retired not out' : 'not out';
  return (
    <TableRow columns={COLUMNS} figures={batter}>
      <Row gap="xs">
        <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
          {getPlayer(batter.id).name}
        </Text>
        {isPlayerOfMatch && <Icon name="star-circle" size={16} color="accentText" />}
      </Row>
      <Text variant="caption" color={dismissal ? 'textSubtle' : 'success'}>
        {dismissal ? formatDismissal(dismissal, (id) => getPlayer(id).shortName) : notOutText}
      </Text>
    </TableRow>
  );
}

function SummaryRow({ title, value, note, valueVariant = 'body' }) {
  return (
    <>
      <Divider />
      <Row role="row" accessible gap="none" style={styles.summary}>
        <Text variant="bodyStrong" style={styles.summaryTitle}>
          {title}
        </Text>
        <Text variant={valueVariant} weight={700} isTabular>
          {value}
        </Text>
        <Text variant="caption" color="textSubtle" align="right" style={styles.note}>
          {note}
        </Text>
      </Row>
    </>
  );
}

export function BattingTable({ innings, getPlayer, playerOfMatchId }) {
  const { runs, wickets, elapsedBallCount, deductedRuns } = innings;
  return (
    <Card style={styles.card}>
      <TableHeader title="Batter" columns={COLUMNS} />
      <Divider />
      {listBatters(innings).map((batter) => (
        <BatterRow
          key={batter.id}
          batter={batter}
          getPlayer={getPlayer}
          isPlayerOfMatch={batter.id === playerOfMatchId}
        />
      ))}
      <SummaryRow title="Extras" value={sumExtras(innings)} note={formatExtras(innings.extras)} />
      {deductedRuns > 0 && (
        <SummaryRow
          title="Runs lost"
          value={`−${deductedRuns}`}
          note={`${deductedRuns / wickets} a wicket`}
        />
      )}
      <SummaryRow
        title="Total"
        value={formatInningsScore(innings)}
        valueVariant="title"
        note={`${formatOverCount(elapsedBallCount)} · rate ${formatRunRate(runs, elapsedBallCount)}`}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xxs },
  name: { flexShrink: 1 },
  summary: { paddingVertical: 7 },
  summaryTitle: { flex: 1 },
  note: { width: NOTE_WIDTH, paddingLeft: spacing.sm },
});
