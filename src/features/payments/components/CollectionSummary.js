import { formatRupees } from '@toli/domain';
import { Card, Column, Row, SegmentBar, Text } from '../../../components';
import { tones } from '../../../theme';
import { STATE_APPEARANCES } from '../dueText';

function formatSponsorship({ costPaise, sponsoredPaise }) {
  const cost = formatRupees(costPaise);
  if (sponsoredPaise === costPaise) return `The whole ${cost} is sponsored.`;
  return `${formatRupees(sponsoredPaise)} of the ${cost} is sponsored.`;
}

function Headline({ amountPaise, caption }) {
  return (
    <Row align="baseline" isWrapped>
      <Text variant="display">{formatRupees(amountPaise)}</Text>
      <Text color="textSubtle">{caption}</Text>
    </Row>
  );
}

function StateTotal({ state, count, amountPaise }) {
  const { label, tone } = STATE_APPEARANCES[state];
  return (
    <Column accessible gap="xxs">
      <Text variant="caption" weight={600} color={count > 0 ? tones[tone].content : 'textSubtle'}>
        {`${count} ${label}`}
      </Text>
      <Text variant="title" color={amountPaise > 0 ? 'textDefault' : 'textSubtle'}>
        {formatRupees(amountPaise)}
      </Text>
    </Column>
  );
}

/** `totals` is the result of summarizeCollection. */
export function CollectionSummary({ totals, split, isEstimated }) {
  const { sponsoredPaise, roundingPaise } = split;
  const expectedPaise = totals.paidPaise + totals.claimedPaise + totals.owedPaise;
  const notes = [
    isEstimated && 'Shares are estimates until the game starts.',
    sponsoredPaise > 0 && formatSponsorship(split),
    roundingPaise > 0 && `Rounding up adds ${formatRupees(roundingPaise)} in all.`,
    totals.refundPaise > 0 && `${formatRupees(totals.refundPaise)} is to be refunded.`,
  ].filter(Boolean);
  return (
    <Card gap="md">
      <Headline
        amountPaise={totals.paidPaise}
        caption={`collected of ${formatRupees(expectedPaise)}`}
      />
      <SegmentBar
        height={10}
        parts={[
          { count: totals.paidCount, color: 'success' },
          { count: totals.claimedCount, color: 'info' },
          { count: totals.owedCount, color: 'warningSubtle' },
        ]}
      />
      <Row justify="space-between" isWrapped>
        <StateTotal state="paid" count={totals.paidCount} amountPaise={totals.paidPaise} />
        <StateTotal state="claimed" count={totals.claimedCount} amountPaise={totals.claimedPaise} />
        <StateTotal state="owed" count={totals.owedCount} amountPaise={totals.owedPaise} />
        <StateTotal state="waived" count={totals.waivedCount} amountPaise={totals.waivedPaise} />
      </Row>
      {notes.length > 0 && (
        <Text variant="caption" color="textSubtle">
          {notes.join(' ')}
        </Text>
      )}
    </Card>
  );
}

/** The summary of a cancelled game. */
export function RefundSummary({ refundPaise }) {
  return (
    <Card gap="xs">
      <Headline amountPaise={refundPaise} caption="left to refund" />
      <Text color="textSubtle">The game was cancelled, so nobody owes anything.</Text>
    </Card>
  );
}
