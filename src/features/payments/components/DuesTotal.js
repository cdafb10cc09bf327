import { formatCount } from '@toli/domain';
import { StyleSheet } from 'react-native';
import { Column, FieldLabel, Row, Text } from '../../../components';
import { spacing } from '../../../theme';
import { filterByState } from '../dueLists';
import { formatDuesAmount } from '../dueText';

function countDistinct(values) {
  return new Set(values).size;
}

function formatCounts(dues) {
  const people = dues.map(({ payer, collector }) => (payer.isCurrentUser ? collector : payer));
  const personCount = countDistinct(people.map((person) => person.userId ?? person.id));
  const gameCount = countDistinct(dues.map((due) => due.gameId));
  return `${formatCount(personCount, 'person', 'people')} · ${formatCount(gameCount, 'game')}`;
}

function formatExclusion(dues) {
  const claimedDues = filterByState(dues, 'claimed');
  const refundCount = filterByState(dues, 'refund').length;
  if (claimedDues.length > 0) return `${formatDuesAmount(claimedDues)} to be confirmed`;
  if (refundCount === 0) return null;
  return refundCount === 1 ? 'The refund is separate' : 'Refunds are separate';
}

/** The owed total of `dues`, with a note about the claims or refunds that it leaves out. */
export function DuesTotal({ label, dues }) {
  const owedDues = filterByState(dues, 'owed');
  const exclusion = formatExclusion(dues);
  return (
    <Row accessible align="flex-end" style={styles.total}>
      <Column>
        <FieldLabel>{label}</FieldLabel>
        <Text variant="display">{formatDuesAmount(owedDues)}</Text>
      </Column>
      <Column isFlexible style={styles.notes}>
        {owedDues.length > 0 && (
          <Text variant="caption" color="textSubtle" align="right">
            {formatCounts(owedDues)}
          </Text>
        )}
        {exclusion !== null && (
          <Text variant="caption" color="info" weight={600} align="right">
            {exclusion}
          </Text>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  total: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  notes: { paddingBottom: spacing.xs },
});
