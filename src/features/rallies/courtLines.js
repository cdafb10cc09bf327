// Each line is [x1, y1, x2, y2], in percent of team A's half. Centre lines stop short of the score.

const SIDELINES_AND_BASELINE = [
  [5, 0, 5, 94],
  [95, 0, 95, 94],
  [5, 94, 95, 94],
];
const FRONT_LINE = [5, 24, 95, 24];
const CENTRE_LINE = [
  [50, 24, 50, 27],
  [50, 72, 50, 94],
];

const LINES_BY_SPORT = {
  badminton: [
    ...SIDELINES_AND_BASELINE,
    FRONT_LINE,
    ...CENTRE_LINE,
    [11, 0, 11, 94],
    [89, 0, 89, 94],
  ],
  pickleball: [...SIDELINES_AND_BASELINE, FRONT_LINE, ...CENTRE_LINE],
  table_tennis: [...SIDELINES_AND_BASELINE, ...CENTRE_LINE],
  volleyball: [...SIDELINES_AND_BASELINE, FRONT_LINE],
  tennis: [
    [9, 4, 9, 96],
    [9, 4, 100, 4],
    [9, 20, 100, 20],
    [9, 80, 100, 80],
    [9, 96, 100, 96],
    [54.5, 20, 54.5, 32],
    [54.5, 68, 54.5, 80],
  ],
};

/** Team B's half is the mirror image of team A's: beside it in tennis, and otherwise above it. */
export function listCourtLines(sport, team) {
  const lines = LINES_BY_SPORT[sport];
  if (team === 'A') return lines;
  return lines.map(([x1, y1, x2, y2]) =>
    sport === 'tennis' ? [100 - x1, y1, 100 - x2, y2] : [x1, 100 - y1, x2, 100 - y2],
  );
}
