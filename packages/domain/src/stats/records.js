/** @typedef {{ winCount: number, lossCount: number, drawCount: number }} WinLossRecord */

/** @returns {WinLossRecord} */
export function sumRecords(records) {
  const sumCounter = (name) => records.reduce((sum, record) => sum + record[name], 0);
  return {
    winCount: sumCounter('winCount'),
    lossCount: sumCounter('lossCount'),
    drawCount: sumCounter('drawCount'),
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
