import { formatRupees, formatSplitFormula } from '@toli/domain';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Button,
  Card,
  Column,
  Divider,
  ListRow,
  Row,
  Text,
  useSheet,
} from '../../../components';
import { spacing } from '../../../theme';
import { formatDay } from '../../../utils/dates';
import { formatDueGroups, formatDuesAmount, formatDuesArithmetic } from '../dueText';
import { PaySheet } from './PaySheet';

const MAX_LINE_COUNT = 8;

function DueLine({ label, arithmetic, amount }) {
  return (
    <Row accessible align="baseline">
      <Text style={styles.label}>{label}</Text>
      <Text variant="caption" color="textSubtle" style={styles.arithmetic}>
        {arithmetic}
      </Text>
      <Text variant="bodyStrong">{amount}</Text>
    </Row>
  );
}

function formatArithmetic(due) {
  const isWholeShare = due.balancePaise === due.splitPaise;
  return isWholeShare ? formatSplitFormula(due.split) : formatDuesArithmetic([due]);
}

/** The user's owed `dues` to one collector, with one button that pays them all. */
export function CollectorCard({ dues, isPrimary }) {
  const { openSheet } = useSheet();
  const { collector } = dues[0];
  const amount = formatDuesAmount(dues);
  const earlierDues = dues.slice(0, -MAX_LINE_COUNT);
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<Avatar player={collector} />}
        title={collector.name}
        caption={`Collects for ${formatDueGroups(dues)}`}
        minHeight={62}
      />
      <Divider />
      <Column style={styles.lines}>
        {earlierDues.length > 0 && (
          <DueLine label={`${earlierDues.length} earlier`} amount={formatDuesAmount(earlierDues)} />
        )}
        {dues.slice(-MAX_LINE_COUNT).map((due) => (
          <DueLine
            key={due.gameId}
            label={formatDay(due.startsAt)}
            arithmetic={formatArithmetic(due)}
            amount={formatRupees(due.balancePaise)}
          />
        ))}
      </Column>
      <Button
        label={dues.length === 1 ? `Pay ${amount}` : `Pay ${amount} for ${dues.length} games`}
        variant={isPrimary ? 'primary' : 'inverse'}
        onPress={() => openSheet(<PaySheet gameIds={dues.map((due) => due.gameId)} />)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0 },
  lines: { gap: 10, paddingVertical: spacing.md },
  label: { minWidth: 88 },
  arithmetic: { flex: 1 },
});
