import { formatRupees, formatSplitArithmetic, getFirstName } from '@toli/domain';
import { formatDay } from '../../utils/dates';
import { filterByState } from './dueLists';
import { formatDueGames, formatDuesAmount } from './dueText';

const SECTION_TITLES = {
  owed: 'To pay',
  claimed: 'Sent, to be confirmed',
  refund: 'Refund due',
  paid: 'Paid',
};

function formatSection(title, dues) {
  const lines = dues.map((due) => `${due.payer.name}: ${formatDuesAmount([due])}`);
  return lines.length > 0 ? [`*${title}*`, ...lines].join('\n') : null;
}

/** Lists one game's `dues`. It has the plain UPI ID, because WhatsApp does not link `upi://`. */
export function formatGameDuesMessage(dues) {
  const { groupName, startsAt, split, collector, collectorUpiId } = dues[0];
  const paragraphs = [
    `${groupName}, ${formatDay(startsAt)}\n${formatRupees(split.sharePaise)} each: ${formatSplitArithmetic(split)}`,
    ...Object.entries(SECTION_TITLES).map(([state, title]) =>
      formatSection(title, filterByState(dues, state)),
    ),
    collectorUpiId && `Pay ${collector.name} by UPI: ${collectorUpiId}`,
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}

/** Asks one payer for `dues`. `payUrl` is the address of their pay page. */
export function formatRequestMessage(dues, payUrl) {
  const { payer, groupName, collectorUpiId } = dues[0];
  return [
    `Hi ${getFirstName(payer.name)}, your share for ${groupName} (${formatDueGames(dues)}) is ${formatDuesAmount(dues)}.`,
    `Pay here: ${payUrl}`,
    `Or by UPI to ${collectorUpiId}`,
  ].join('\n');
}
