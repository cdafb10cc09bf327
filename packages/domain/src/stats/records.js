import { sumField } from '../collections.js';

export function sumRecords(records) {
  return {
    winCount: sumField(records, 'winCount'),
    lossCount: sumField(records, 'lossCount'),
    drawCount: sumField(records, 'drawCount'),
  };
}

/** Returns wins as a whole percentage of the matches with a winner, or null if there are none. */
export function computeWinPercent({ winCount, lossCount }) {
  const decidedCount = winCount + lossCount;
  return decidedCount === 0 ? null : Math.round((100 * winCount) / decidedCount);
}

/** For example "3 won · 1 lost · 1 drawn". A count of zero is omitted. */
export function formatRecord({ winCount, lossCount, drawCount }) {
  return Object.entries({ won: winCount, lost: lossCount, drawn: drawCount })
    .filter(([, count]) => count > 0)
    .map(([result, count]) => `${count} ${result}`)
    .join(' · ');
}
