import { getMaxSetCount, parseSetScore } from '@toli/domain';
import { useState } from 'react';

const BLANK_ROW = { A: '', B: '' };

function hasText(row) {
  return `${row.A}${row.B}`.trim() !== '';
}

/** Holds a row of typed scores for each possible set. `scores` omits the trailing blank rows. */
export function useSetScoreTexts(rules, initialScores = []) {
  const [rowsByIndex, setRowsByIndex] = useState(() => ({
    ...initialScores.map(({ A, B }) => ({ A: String(A), B: String(B) })),
  }));
  const rows = Array.from(
    { length: getMaxSetCount(rules) },
    (_, index) => rowsByIndex[index] ?? BLANK_ROW,
  );
  const scoreCount = Math.max(rows.findLastIndex(hasText) + 1, 1);

  function changeText(setIndex, team, text) {
    setRowsByIndex((current) => ({
      ...current,
      [setIndex]: { ...BLANK_ROW, ...current[setIndex], [team]: text },
    }));
  }

  return {
    rows,
    scores: rows
      .slice(0, scoreCount)
      .map(({ A, B }) => ({ A: parseSetScore(A), B: parseSetScore(B) })),
    isBlank: !rows.some(hasText),
    changeText,
  };
}
