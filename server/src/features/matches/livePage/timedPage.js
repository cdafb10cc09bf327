import {
  formatClock,
  formatScoreline,
  getBreakName,
  getClockAt,
  getEngine,
  getPeriodName,
  getShootoutScore,
  getTeamName,
  listTimelineRows,
} from '@toli/domain';

const RECENT_ROW_COUNT = 6;

function buildRow({ match, getName }, { entry, breakName, score }) {
  const scoreText = score ? formatScoreline(score) : '';
  if (!entry) return { title: breakName, cells: ['', scoreText] };
  const { team, entryName, playerName, caption } = getEngine(match.sport).describeEntry(
    entry,
    getName,
  );
  return {
    title: playerName ?? entryName,
    caption: [getTeamName(match, team), caption].filter(Boolean).join(' · '),
    cells: [entry.clock ? formatClock(entry.clock) : '', scoreText],
  };
}

function buildTimelineTable(heading, rows) {
  return { heading, columns: ['Min', 'Score'], strongColumn: 'Score', rows };
}

function describeStatus(state, now) {
  const { rules, timer, shootout } = state;
  if (shootout) return { status: 'Shoot-out' };
  if (timer.period === 0) return { status: 'About to start' };
  if (timer.status === 'break') return { status: getBreakName(rules, timer.period) };
  const clockText = formatClock(getClockAt(state, now));
  return {
    status: getPeriodName(rules, timer.period),
    statusNote: timer.status === 'paused' ? `Paused at ${clockText}` : clockText,
  };
}

/** The page of the sports that are played against a clock. */
export function buildTimedPage(source) {
  const { state, isLive, now } = source;
  const rows = listTimelineRows(state)
    .map((row) => buildRow(source, row))
    .reverse();
  const shootoutScore = getShootoutScore(state);
  return {
    score: formatScoreline(state.score),
    scoreDetail: shootoutScore && `${formatScoreline(shootoutScore)} on penalties`,
    ...(isLive && describeStatus(state, now)),
    tables: [buildTimelineTable('Latest', rows.slice(0, RECENT_ROW_COUNT))],
    moreLabel: 'Full timeline',
    moreTables: [buildTimelineTable('Earlier', rows.slice(RECENT_ROW_COUNT))],
  };
}
