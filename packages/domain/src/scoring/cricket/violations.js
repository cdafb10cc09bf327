import { listBowlerOptions } from './bowlerOptions.js';
import { DISMISSAL_NAMES, listPossibleDismissals } from './delivery.js';
import { findCricketResultViolation } from './enteredResult.js';
import { getBatterFigures, getCurrentInnings, listCreaseIds } from './innings.js';
import { formatOverCount } from './notation.js';
import { getCricketPhase, getMinOverCount, listAvailableBatterIds } from './progress.js';

const INNINGS_PHASES = ['batter', 'bowler', 'delivery'];

const PHASE_MESSAGES = {
  openers: 'Pick the openers first.',
  batter: 'Pick the next batter first.',
  bowler: 'Pick the next bowler first.',
  delivery: 'This innings has already started.',
  innings_break: 'This innings is over.',
  complete: 'This match is over.',
};

function findPlayerClash({ batterId, nonStrikerId, bowlerId, fielderId }) {
  const batterIds = [batterId, nonStrikerId].filter(Boolean);
  if (batterId === nonStrikerId) return 'Pick two different batters.';
  if (!bowlerId) return 'Pick a bowler.';
  if (batterIds.includes(bowlerId)) return 'Nobody can bat and bowl at the same time.';
  return batterIds.includes(fielderId) ? 'Nobody can bat and field at the same time.' : null;
}

function findDeliveryViolation(delivery, isFreeHit) {
  const { wicketType } = delivery;
  if (wicketType && !listPossibleDismissals(delivery, isFreeHit).includes(wicketType)) {
    return `${DISMISSAL_NAMES[wicketType]} isn’t possible off this ball.`;
  }
  return findPlayerClash(delivery);
}

function findBattersViolation(state, { batterId, nonStrikerId }) {
  const innings = getCurrentInnings(state);
  const eligibleIds = [...listCreaseIds(innings), ...listAvailableBatterIds(state)];
  if (batterId === nonStrikerId) return 'Pick two different batters.';
  const batterIds = [batterId, nonStrikerId].filter(Boolean);
  return batterIds.every((id) => eligibleIds.includes(id)) ? null : 'That player can’t bat now.';
}

function findBowlerViolation(state, { bowlerId }) {
  const option = listBowlerOptions(state).find(({ id }) => id === bowlerId);
  if (!option) return 'Pick a bowler from the fielding side.';
  return option.restriction && `${option.restriction}.`;
}

function findRetirementViolation(state, { batterId }) {
  const isBatting = listCreaseIds(getCurrentInnings(state)).includes(batterId);
  return isBatting ? null : 'Only a batter at the crease can retire.';
}

function findRevisionViolation(state, { overCount }) {
  if (overCount >= getMinOverCount(state)) return null;
  return `${formatOverCount(getCurrentInnings(state).elapsedBallCount)} have already been bowled.`;
}

/** For each event type, the phases that allow it and the check of its payload. */
const EVENT_RULES = {
  innings_started: {
    phases: ['openers', 'innings_break'],
    checkPayload: (state, openers) => findPlayerClash(openers),
  },
  delivery: {
    phases: ['delivery'],
    checkPayload: (state, delivery) =>
      findDeliveryViolation(delivery, getCurrentInnings(state).isFreeHit),
  },
  batters_changed: { phases: INNINGS_PHASES, checkPayload: findBattersViolation },
  bowler_changed: { phases: INNINGS_PHASES, checkPayload: findBowlerViolation },
  batter_retired: { phases: ['bowler', 'delivery'], checkPayload: findRetirementViolation },
  penalty_awarded: { phases: INNINGS_PHASES },
  innings_ended: { phases: INNINGS_PHASES },
  overs_revised: {
    phases: [...INNINGS_PHASES, 'openers', 'innings_break'],
    checkPayload: findRevisionViolation,
  },
  result_entered: {
    phases: ['openers'],
    checkPayload: (state, result) => findCricketResultViolation(result),
  },
};

export function isCricketEventAllowed(state, type) {
  return EVENT_RULES[type].phases.includes(getCricketPhase(state));
}

export function findViolation(state, { type, payload }) {
  const rule = EVENT_RULES[type];
  if (!rule) return null;
  if (!isCricketEventAllowed(state, type)) return PHASE_MESSAGES[getCricketPhase(state)];
  return rule.checkPayload?.(state, payload) ?? null;
}

/** Returns why `replacement` cannot replace the delivery in the over entry `entry`, or null. */
export function findDeliveryEditViolation(state, entry, replacement) {
  const { dismissedId } = replacement;
  const innings = state.innings[replacement.innings - 1];
  const isNewDismissal = Boolean(dismissedId) && dismissedId !== entry.payload.dismissedId;
  if (isNewDismissal && getBatterFigures(innings, dismissedId).dismissal) {
    return 'That batter is out on another ball. Change that ball first.';
  }
  return findDeliveryViolation(replacement, entry.isFreeHit);
}
