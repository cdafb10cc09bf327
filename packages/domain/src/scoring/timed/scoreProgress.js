import { getLeader } from '../sides.js';
import { sumScore } from '../teamScores.js';
import { getClockAt } from './matchTimer.js';
import { splitClock } from './minutes.js';
import { listTimelineRows } from './timeline.js';

function listScoringRows(state) {
  return listTimelineRows(state).filter(
    ({ entry, score }) => entry && score && sumScore(entry.scoreChange) > 0,
  );
}

function countLeadChanges(steps) {
  const leaders = steps.map((step) => getLeader(step.score)).filter((leader) => leader !== 'draw');
  return leaders.filter((leader, index) => index > 0 && leader !== leaders[index - 1]).length;
}

/**
 * Returns `{ steps, lastMinute, leadChangeCount }`. A step is `{ minute, score }` after a scoring
 * entry; entries in the same minute are spread across it. Without a running score there are none.
 */
export function getScoreProgress(state) {
  const rows = listScoringRows(state);
  const minutes = rows.map((row) => splitClock(row.entry.clock).minute);
  const steps = minutes.map((minute, index) => {
    const firstIndex = minutes.indexOf(minute);
    const entryCount = minutes.lastIndexOf(minute) - firstIndex + 1;
    return {
      minute: minute - 1 + (index - firstIndex + 0.5) / entryCount,
      score: rows[index].score,
    };
  });
  const timerMinute = splitClock(getClockAt(state, state.timer.changedAt) ?? '1').minute;
  return {
    steps,
    lastMinute: Math.max(timerMinute, ...minutes),
    leadChangeCount: countLeadChanges(steps),
  };
}
