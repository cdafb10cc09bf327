import { addCounters } from '../../collections.js';
import { getBatterFigures } from './innings.js';

function updateBatter(innings, batterId, changes) {
  const figures = { ...getBatterFigures(innings, batterId), ...changes };
  return { ...innings, batting: { ...innings.batting, [batterId]: figures } };
}

function vacateCrease(innings, batterId) {
  return {
    ...innings,
    strikerId: innings.strikerId === batterId ? null : innings.strikerId,
    nonStrikerId: innings.nonStrikerId === batterId ? null : innings.nonStrikerId,
  };
}

/** `dismissal` is `{ wicketType, bowlerId, fielderId }`. */
export function dismissBatter(innings, batterId, dismissal, { runsLostPerWicket }) {
  const dismissed = addCounters(updateBatter(innings, batterId, { dismissal }), {
    wickets: 1,
    runs: -runsLostPerWicket,
    deductedRuns: runsLostPerWicket,
  });
  const { runs, wickets, elapsedBallCount } = dismissed;
  return {
    ...vacateCrease(dismissed, batterId),
    fallOfWickets: [...innings.fallOfWickets, { batterId, runs, wickets, elapsedBallCount }],
  };
}

export function retireBatter(innings, batterId) {
  return vacateCrease(updateBatter(innings, batterId, { isRetired: true }), batterId);
}

/** Adds `event`, which changed `previousInnings` into `innings`, to the current over. */
export function appendOverEntry(previousInnings, innings, { id, type, payload }) {
  const { runs, wickets, currentOver } = innings;
  const { isFreeHit } = previousInnings;
  const over = addCounters(currentOver, {
    runs: runs - previousInnings.runs,
    wickets: wickets - previousInnings.wickets,
  });
  const entry = { id, type, payload, isFreeHit, score: { runs, wickets } };
  return { ...innings, currentOver: { ...over, entries: [...over.entries, entry] } };
}

export function applyRetirement(innings, event, rules) {
  const { batterId, isOut } = event.payload;
  const retired = isOut
    ? dismissBatter(innings, batterId, { wicketType: 'retired_out' }, rules)
    : retireBatter(innings, batterId);
  return appendOverEntry(innings, retired, event);
}

export function applyPenalty(innings, event) {
  const { runs } = event.payload;
  const extras = addCounters(innings.extras, { penalty: runs });
  return appendOverEntry(innings, { ...innings, runs: innings.runs + runs, extras }, event);
}

export function setBatters(innings, { batterId, nonStrikerId = null }) {
  // After a correction, a later event can name a batter who is now out.
  const excludeDismissed = (id) => (getBatterFigures(innings, id).dismissal ? null : id);
  // A player on both sides stops bowling in order to bat.
  const isBowlerBatting = [batterId, nonStrikerId].includes(innings.bowlerId);
  return {
    ...innings,
    hasStarted: true,
    strikerId: excludeDismissed(batterId),
    nonStrikerId: excludeDismissed(nonStrikerId),
    bowlerId: isBowlerBatting ? null : innings.bowlerId,
    isBattingAlone: nonStrikerId === null,
  };
}
