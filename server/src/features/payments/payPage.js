import {
  buildUpiLink,
  computeShare,
  formatBalanceArithmetic,
  formatIndiaDay,
  formatRupees,
  getFirstName,
  getInitials,
  sumField,
} from '@toli/domain';
import QRCode from 'qrcode';
import * as queries from './duesQueries.js';

const MAX_GAME_COUNT = 100;

async function buildQrDataUri(text) {
  const svg = await QRCode.toString(text, { type: 'svg', margin: 3 });
  return `data:image/svg+xml;base64,${Buffer.from(svg).toString('base64')}`;
}

function formatGame({ startsAt, venue }) {
  return `${formatIndiaDay(startsAt)} · ${venue}`;
}

async function describeOwedDues(dues) {
  const [due] = dues;
  const amountPaise = sumField(dues, 'balancePaise');
  const isSingle = dues.length === 1;
  const note = isSingle ? formatIndiaDay(due.startsAt) : `${dues.length} games`;
  const upiId = due.collectorUpiId;
  const link = buildUpiLink({ upiId, payeeName: due.groupName, amountPaise, note });
  const lines = dues.map((lineDue) => ({
    day: formatIndiaDay(lineDue.startsAt),
    arithmetic: formatBalanceArithmetic(lineDue, lineDue.split),
    amount: formatRupees(lineDue.balancePaise),
  }));
  return {
    gameText: isSingle ? formatGame(due) : note,
    headline: isSingle ? 'your share is' : `your share of ${note} is`,
    amountPaise,
    caption: isSingle ? lines[0].arithmetic : null,
    lines: isSingle ? [] : lines,
    badge: { label: 'Not paid yet', tone: 'warning' },
    upi: { upiId, link, qrDataUri: await buildQrDataUri(link) },
  };
}

function describeClosedDue({ status, balancePaise, claimedPaise, paidPaise }) {
  if (status === 'claimed') {
    const badge = { label: 'To be confirmed', tone: 'info' };
    return { headline: 'you said you’ve paid', amountPaise: claimedPaise, badge };
  }
  if (balancePaise < 0) {
    const badge = { label: 'Refund due', tone: 'info' };
    return { headline: 'you get back', amountPaise: -balancePaise, badge };
  }
  if (paidPaise > 0) {
    const badge = { label: 'Paid', tone: 'success' };
    return { headline: 'thanks for paying', amountPaise: paidPaise, badge };
  }
  return { headline: 'you owe', amountPaise: 0, badge: { label: 'Settled', tone: 'success' } };
}

/** Returns the template data of the pay page with `token`, or null if no share has that token. */
export async function loadPayPage({ database, now }, token) {
  const rows = await queries.listPayPageDues(database, token, now, MAX_GAME_COUNT);
  const dues = rows.map((row) => ({ ...row, ...computeShare(row) }));
  if (dues.length === 0) return null;

  const [due] = dues;
  const owedDues = dues.filter(({ status }) => status === 'owed');
  const content =
    owedDues.length > 0
      ? await describeOwedDues(owedDues)
      : {
          ...describeClosedDue(due),
          gameText: formatGame(due),
          caption: 'Nothing more to pay',
          lines: [],
        };
  return {
    ...content,
    title: `Your share for ${due.groupName}`,
    amount: formatRupees(content.amountPaise),
    groupName: due.groupName,
    payerFirstName: getFirstName(due.payer.name),
    collectorName: due.collector.name,
    collectorInitials: getInitials(due.collector.name),
    collectorFirstName: getFirstName(due.collector.name),
  };
}
