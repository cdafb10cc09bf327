import { getOpponent } from '../sides.js';
import { editDelivery } from './deliveryEditing.js';
import { getCurrentInnings, getUpcomingOver, listCreaseIds } from './innings.js';

/** Returns the payload of the next delivery: a dot ball, with `changes` as in editDelivery. */
export function proposeDelivery(state, changes) {
  const innings = getCurrentInnings(state);
  const over = getUpcomingOver(innings);
  const [batterId, nonStrikerId] = listCreaseIds(innings);
  const dotBall = {
    innings: state.innings.length,
    over: over.index,
    ball: over.legalBallCount + 1,
    batterId,
    nonStrikerId,
    bowlerId: innings.bowlerId,
    runs: 0,
    extraType: 'none',
    extraRuns: 0,
  };
  return editDelivery(dotBall, changes);
}

/** Returns the team that bats in the innings that starts next. */
export function getNextBattingTeam({ innings: [firstInnings] }) {
  return firstInnings.hasStarted ? getOpponent(firstInnings.team) : firstInnings.team;
}

/** Returns the `innings_started` payload with the first two batters and the first free bowler. */
export function proposeOpeners(state) {
  const team = getNextBattingTeam(state);
  const [batterId, nonStrikerId] = state.players[team];
  return {
    innings: state.innings[0].hasStarted ? 2 : 1,
    batterId,
    nonStrikerId,
    bowlerId: state.players[getOpponent(team)].find((id) => id !== batterId && id !== nonStrikerId),
  };
}

/**
 * Returns the `batters_changed` payload that puts `incomingId` at the vacant end.
 * The optional `strikerId` overrides who faces next.
 */
export function proposeBatters(state, incomingId, strikerId) {
  const innings = getCurrentInnings(state);
  const creaseIds = [innings.strikerId, incomingId, innings.nonStrikerId].filter(Boolean);
  const batterId = creaseIds.includes(strikerId) ? strikerId : creaseIds[0];
  return { batterId, nonStrikerId: creaseIds.find((id) => id !== batterId) };
}
