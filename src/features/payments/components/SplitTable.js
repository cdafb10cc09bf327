import { formatRupees, isMissingPayers } from '@toli/domain';
import { StyleSheet } from 'react-native';
import { Column, Row, Text } from '../../../components';
import { sizes, spacing } from '../../../theme';
import { formatPayerDivision } from '../dueText';
import { NoPayersWarning } from './NoPayersWarning';
import { ShareAmount } from './ShareAmount';

function AmountLine({ label, amountPaise }) {
  return (
    <Row>
      <Text color="textSubtle" numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      <Text variant="bodyStrong">{formatRupees(amountPaise)}</Text>
    </Row>
  );
}

function ShareLine({ split }) {
  const { roundingPaise, sharePaise } = split;
  return (
    <Row>
      <Column isFlexible>
        <Text variant="bodyStrong">{formatPayerDivision(split)}</Text>
        {roundingPaise > 0 && (
          <Text variant="caption" color="textSubtle">
            {`Rounded up, ${formatRupees(roundingPaise)} extra`}
          </Text>
        )}
      </Column>
      <ShareAmount sharePaise={sharePaise} variant="heading" color="accentText" />
    </Row>
  );
}

/** The arithmetic of `split`, from the total cost to each payer's share. */
export function SplitTable({ split, sponsors, getPlayer }) {
  return (
    <Column gap="xs" style={styles.table}>
      <AmountLine label="Total cost" amountPaise={split.costPaise} />
      {sponsors.map(({ membershipId, amountPaise }) => {
        const { isCurrentUser, shortName } = getPlayer(membershipId);
        return (
          <AmountLine
            key={membershipId}
            label={isCurrentUser ? 'You sponsor' : `${shortName} sponsors`}
            amountPaise={-(amountPaise ?? split.costPaise)}
          />
        );
      })}
      <Column style={styles.result}>
        {isMissingPayers(split) ? <NoPayersWarning /> : <ShareLine split={split} />}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  table: { paddingVertical: sizes.cardInset },
  label: { flex: 1 },
  result: { paddingTop: spacing.xs },
});
