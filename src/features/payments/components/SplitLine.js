import { computeGameSplit, formatSplitArithmetic, isMissingPayers } from '@toli/domain';
import { Column, Row, Text } from '../../../components';
import { NoPayersWarning } from './NoPayersWarning';
import { ShareAmount } from './ShareAmount';

/** The split of `game` among `attendeeIds` on one line. Renders nothing without a cost. */
export function SplitLine({ game, attendeeIds }) {
  const split = computeGameSplit(game, attendeeIds);
  if (split.costPaise === 0) return null;
  if (isMissingPayers(split)) return <NoPayersWarning />;
  return (
    <Row aria-live="polite">
      <Column isFlexible>
        <Text variant="caption" color="textSubtle">
          {formatSplitArithmetic(split)}
        </Text>
      </Column>
      <ShareAmount sharePaise={split.sharePaise} variant="title" />
    </Row>
  );
}
