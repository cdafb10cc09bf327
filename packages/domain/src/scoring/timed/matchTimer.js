import { joinClock, MAX_ADDED_MINUTE, MAX_MINUTE, splitClock } from './minutes.js';
import { getPeriodEndMinute, getPeriodName } from './periods.js';

const SECONDS_PER_MINUTE = 60;

/**
 * `status` is `running`, `paused` or `break`; the break of period 0 precedes the match.
 * `elapsedMs` is the playing time in `period` up to the timestamp `changedAt`.
 */
export const INITIAL_TIMER = { period: 0, status: 'break', elapsedMs: 0, changedAt: null };

const REQUIRED_STATUSES = {
  period_started: { statuses: ['break'], violation: 'The clock has already started.' },
  clock_paused: { statuses: ['running'], violation: 'The clock isn’t running.' },
  clock_resumed: { statuses: ['paused'], violation: 'The clock isn’t paused.' },
  period_ended: { statuses: ['running', 'paused'], violation: 'The clock hasn’t started.' },
};

function getElapsedMs(timer, time) {
  if (timer.status !== 'running') return timer.elapsedMs;
  // `time` precedes `changedAt` when two phones' clocks differ.
  return timer.elapsedMs + Math.max(new Date(time) - new Date(timer.changedAt), 0);
}

function changeStatus(timer, status, time) {
  if (timer.status === 'break') return timer;
  return { ...timer, status, elapsedMs: getElapsedMs(timer, time), changedAt: time };
}

export function applyTimerEvent(timer, { type, occurredAt }) {
  switch (type) {
    case 'period_started':
      return { period: timer.period + 1, status: 'running', elapsedMs: 0, changedAt: occurredAt };
    case 'clock_paused':
      return changeStatus(timer, 'paused', occurredAt);
    case 'clock_resumed':
      return changeStatus(timer, 'running', occurredAt);
    case 'period_ended':
    case 'match_ended':
      return changeStatus(timer, 'break', occurredAt);
    default:
      return timer;
  }
}

export function findTimerViolation(state, { type }) {
  const requirement = REQUIRED_STATUSES[type];
  if (!requirement) return null;
  if (state.ending) return 'This match is over.';
  return requirement.statuses.includes(state.timer.status) ? null : requirement.violation;
}

/** Refuses a `clock` after the current period. A match without periods takes any minute. */
export function findClockViolation({ rules, timer }, clock) {
  const endMinute = getPeriodEndMinute(rules, timer.period);
  if (!clock || timer.period === 0 || splitClock(clock).minute <= endMinute) return null;
  const periodName = getPeriodName(rules, timer.period).toLowerCase();
  return `The ${periodName} ends at minute ${endMinute}. Write added time as ${endMinute}+2.`;
}

/** `remainingSeconds` is negative in added time. */
function measurePeriod({ rules, timer }, time) {
  const startMinute = getPeriodEndMinute(rules, timer.period - 1);
  const endMinute = getPeriodEndMinute(rules, timer.period);
  const periodSeconds = (endMinute - startMinute) * SECONDS_PER_MINUTE;
  const elapsedSeconds = Math.floor(getElapsedMs(timer, time) / 1000);
  return {
    startMinute,
    endMinute,
    elapsedSeconds,
    remainingSeconds: periodSeconds - elapsedSeconds,
  };
}

/** Returns the `clock` of an event at `time`, or undefined before the first period. */
export function getClockAt(state, time) {
  if (state.timer.period === 0) return undefined;
  const { startMinute, endMinute, elapsedSeconds } = measurePeriod(state, time);
  const minute = startMinute + Math.floor(elapsedSeconds / SECONDS_PER_MINUTE) + 1;
  return joinClock(
    Math.min(minute, endMinute, MAX_MINUTE),
    Math.min(minute - endMinute, MAX_ADDED_MINUTE),
  );
}

function formatSeconds(totalSeconds) {
  const minutes = Math.floor(totalSeconds / SECONDS_PER_MINUTE);
  return [minutes, totalSeconds % SECONDS_PER_MINUTE]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
}

/** Returns what the clock of a started match shows at `time`: `{ text, isTimeUp }`. */
export function readTimer(state, time) {
  const { startMinute, elapsedSeconds, remainingSeconds } = measurePeriod(state, time);
  const seconds = state.rules.isCountdown
    ? Math.max(remainingSeconds, 0)
    : startMinute * SECONDS_PER_MINUTE + elapsedSeconds;
  return { text: formatSeconds(seconds), isTimeUp: remainingSeconds <= 0 };
}
