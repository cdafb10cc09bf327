import { formatCount, formatRupees } from '@toli/domain';
import { Button, Card, Column, IconTile, Row, Text } from '../../../components';

function formatTitle({ shortfallPaise, surplusPaise }) {
  return [
    shortfallPaise > 0 && `${formatRupees(shortfallPaise)} short`,
    surplusPaise > 0 && `${formatRupees(surplusPaise)} extra`,
  ]
    .filter(Boolean)
    .join(', ');
}

function formatOutcome({ shortfallPaise, surplusPaise }) {
  if (surplusPaise === 0) return 'owe the rest';
  return shortfallPaise === 0 ? 'get the extra back' : 'owe the rest or get a refund';
}

/** Explains how kept shares differ from the split. Without `onSettle`, it has no button. */
export function DifferenceCard({ totals, shareCount, onSettle }) {
  return (
    <Card gap="md">
      <Row gap="md" align="flex-start">
        <IconTile icon="scale-balance" tone={totals.shortfallPaise > 0 ? 'warning' : 'info'} />
        <Column isFlexible gap="xxs">
          <Text variant="subtitle">{formatTitle(totals)}</Text>
          <Text variant="caption" color="textSubtle">
            {`The split changed after ${formatCount(shareCount, 'player')} settled up. `}
            {`They ${formatOutcome(totals)} only if ${onSettle ? 'you settle' : 'a captain settles'} the difference.`}
          </Text>
        </Column>
      </Row>
      {onSettle && (
        <Button label="Settle the difference" variant="inverse" isSmall onPress={onSettle} />
      )}
    </Card>
  );
}
