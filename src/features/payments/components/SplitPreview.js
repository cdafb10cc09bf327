import {
  computeSplit,
  estimateSplit,
  formatCount,
  formatRupees,
  isMissingPayers,
  MAX_AMOUNT_PAISE,
  parseRupees,
} from '@toli/domain';
import { useWatch } from 'react-hook-form';
import { Column, Row, Text } from '../../../components';
import { formatPayerDivision } from '../dueText';
import { NoPayersWarning } from './NoPayersWarning';
import { ShareAmount } from './ShareAmount';

function Arithmetic({ split }) {
  const { costPaise, sponsoredPaise, roundingPaise } = split;
  return (
    <Column isFlexible>
      {sponsoredPaise > 0 && (
        <Text variant="caption" color="textSubtle" align="right">
          {`${formatRupees(costPaise)} − ${formatRupees(sponsoredPaise)} sponsored`}
        </Text>
      )}
      <Text variant="caption" weight={600} align="right">
        {formatPayerDivision(split)}
      </Text>
      {roundingPaise > 0 && (
        <Text variant="caption" color="textSubtle" align="right">
          {`rounded up, ${formatRupees(roundingPaise)} extra`}
        </Text>
      )}
    </Column>
  );
}

/**
 * The share for the current values of the form `control`: among `attendeeIds` if there are any, and
 * otherwise among the form's `playerCap` or `playerCount` players. Renders nothing without a cost.
 */
export function SplitPreview({ control, attendeeIds = [], playerCount = 0 }) {
  const [totalCost, sponsors, playerCap] = useWatch({
    control,
    name: ['totalCost', 'sponsors', 'playerCap'],
  });
  const totalCostPaise = parseRupees(totalCost);
  if (!totalCostPaise || totalCostPaise > MAX_AMOUNT_PAISE) return null;

  const hasAttendees = attendeeIds.length > 0;
  const expectedCount = playerCap ?? playerCount;
  const split = hasAttendees
    ? computeSplit({ totalCostPaise, sponsors, attendeeIds })
    : estimateSplit({ totalCostPaise, sponsors, playerCount: expectedCount });
  if (isMissingPayers(split)) return <NoPayersWarning />;

  const assumption = expectedCount === 1 ? 'If 1 plays' : `If all ${expectedCount} play`;
  return (
    <Row align="flex-end" aria-live="polite">
      <Column>
        <Text variant="caption" color="textSubtle">
          {hasAttendees ? `With ${formatCount(attendeeIds.length, 'player')}` : assumption}
        </Text>
        <ShareAmount sharePaise={split.sharePaise} variant="display" />
      </Column>
      <Arithmetic split={split} />
    </Row>
  );
}
