import { sumValues } from '../../collections.js';
import { BALLS_PER_OVER } from './delivery.js';

const EMPTY_BATTER = {
  runs: 0,
  ballCount: 0,
  fourCount: 0,
  sixCount: 0,
  dismissal: null,
  isRetired: false,
};
const EMPTY_BOWLER = { legalBallCount: 0, runs: 0, wickets: 0, maidenCount: 0 };

/**
 * `entries` are the over's deliveries, retirements and penalties:
 * `{ id, type, payload, isFreeHit, score }`, where `score` is `{ runs, wickets }` afterwards.
 */
export function createOver(index) {
  return { index, legalBallCount: 0, runs: 0, wickets: 0, entries: [] };
}

export function createInnings(team) {
  return {
    team,
    runs: 0,
    wickets: 0,
    legalBallCount: 0,
    // Counts six for each finished over, even if a correction has made it shorter or longer.
    elapsedBallCount: 0,
    extras: { wide: 0, noball: 0, bye: 0, legbye: 0, penalty: 0 },
    deductedRuns: 0,
    batting: {},
    bowling: {},
    fallOfWickets: [],
    partnerships: [],
    previousOvers: [],
    currentOver: createOver(0),
    strikerId: null,
    nonStrikerId: null,
    bowlerId: null,
    hasStarted: false,
    isDeclared: false,
    isBattingAlone: false,
    isFreeHit: false,
  };
}

export function getCurrentInnings(state) {
  return state.innings.at(-1);
}

export function getBatterFigures(innings, batterId) {
  return innings.batting[batterId] ?? EMPTY_BATTER;
}

export function getBowlerFigures(innings, bowlerId) {
  return innings.bowling[bowlerId] ?? EMPTY_BOWLER;
}

/** Returns the batters at the crease, with the striker first. */
export function listCreaseIds(innings) {
  return [innings.strikerId, innings.nonStrikerId].filter(Boolean);
}

/** Returns `{ id, ...figures }` for everyone who has come in, in batting order. */
export function listBatters(innings) {
  const batterIds = new Set([...Object.keys(innings.batting), ...listCreaseIds(innings)]);
  return [...batterIds].map((id) => ({ id, ...getBatterFigures(innings, id) }));
}

/** Returns `{ id, ...figures }` for everyone who has bowled, in bowling order. */
export function listBowlers(innings) {
  return Object.entries(innings.bowling).map(([id, figures]) => ({ id, ...figures }));
}

export function listOvers(innings) {
  return [...innings.previousOvers, innings.currentOver].filter((over) => over.entries.length > 0);
}

export function listOverDeliveries(over) {
  return over.entries.filter((entry) => entry.type === 'delivery');
}

export function isOverComplete(over) {
  return over.legalBallCount >= BALLS_PER_OVER;
}

/** Returns the over that the next delivery belongs to. */
export function getUpcomingOver({ currentOver }) {
  return isOverComplete(currentOver) ? createOver(currentOver.index + 1) : currentOver;
}

/** Returns the unbroken partnership of `batterIds`, or undefined before its first delivery. */
export function findPartnership(innings, batterIds) {
  const partnership = innings.partnerships.at(-1);
  const isSamePair =
    partnership?.batterIds.length === batterIds.length &&
    batterIds.every((id) => partnership.batterIds.includes(id));
  return isSamePair ? partnership : undefined;
}

export function sumExtras(innings) {
  return sumValues(Object.values(innings.extras));
}
