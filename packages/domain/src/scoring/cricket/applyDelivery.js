import { addCounters } from '../../collections.js';
import {
  BALLS_PER_OVER,
  getConcededRuns,
  getDeliveryExtras,
  getDeliveryRuns,
  isBoundaryShot,
  isBowlerDismissal,
  isLegalBall,
} from './delivery.js';
import { getCompletedRuns } from './deliveryEditing.js';
import {
  createOver,
  findPartnership,
  getBatterFigures,
  getBowlerFigures,
  isOverComplete,
  listOverDeliveries,
} from './innings.js';
import { appendOverEntry, dismissBatter, setBatters } from './inningsEvents.js';

function listBatterIds({ batterId, nonStrikerId }) {
  return [batterId, nonStrikerId].filter(Boolean);
}

function openOver(innings, index) {
  if (innings.currentOver.index === index) return innings;
  return {
    ...innings,
    previousOvers: [...innings.previousOvers, innings.currentOver],
    currentOver: createOver(index),
  };
}

function updateBatting(innings, delivery) {
  const batting = { ...innings.batting };
  for (const id of listBatterIds(delivery)) {
    batting[id] = { ...getBatterFigures(innings, id), isRetired: false };
  }
  batting[delivery.batterId] = addCounters(batting[delivery.batterId], {
    runs: delivery.runs,
    ballCount: delivery.extraType !== 'wide',
    fourCount: isBoundaryShot(delivery) && delivery.runs === 4,
    sixCount: isBoundaryShot(delivery) && delivery.runs === 6,
  });
  return batting;
}

/** A wide or a no-ball always concedes a run, so six deliveries that concede none are all legal. */
function isMaiden(deliveries) {
  return (
    deliveries.length >= BALLS_PER_OVER &&
    deliveries.every((delivery) => getConcededRuns(delivery) === 0)
  );
}

function updateBowling(innings, delivery, rules) {
  const earlierDeliveries = listOverDeliveries(innings.currentOver)
    .map((entry) => entry.payload)
    .filter(({ bowlerId }) => bowlerId === delivery.bowlerId);
  const figures = addCounters(getBowlerFigures(innings, delivery.bowlerId), {
    legalBallCount: isLegalBall(delivery, rules),
    runs: getConcededRuns(delivery),
    wickets: isBowlerDismissal(delivery.wicketType),
    // A correction can give an over a seventh ball, which can cancel its maiden.
    maidenCount:
      Number(isMaiden([...earlierDeliveries, delivery])) - Number(isMaiden(earlierDeliveries)),
  });
  return { ...innings.bowling, [delivery.bowlerId]: figures };
}

function updatePartnerships(innings, delivery, rules) {
  const batterIds = listBatterIds(delivery);
  const unbroken = findPartnership(innings, batterIds);
  const partnership = addCounters(unbroken ?? { batterIds, runsByBatter: {} }, {
    runs: getDeliveryRuns(delivery),
    ballCount: isLegalBall(delivery, rules),
  });
  const runsByBatter = addCounters(partnership.runsByBatter, {
    [delivery.batterId]: delivery.runs,
  });
  const earlier = unbroken ? innings.partnerships.slice(0, -1) : innings.partnerships;
  return [...earlier, { ...partnership, runsByBatter }];
}

function addFigures(innings, delivery, rules) {
  const legalBallCount = Number(isLegalBall(delivery, rules));
  const currentOver = addCounters(innings.currentOver, { legalBallCount });
  const keepsFreeHit = innings.isFreeHit && delivery.extraType === 'wide';
  return {
    ...addCounters(innings, { runs: getDeliveryRuns(delivery), legalBallCount }),
    elapsedBallCount:
      currentOver.index * BALLS_PER_OVER + Math.min(currentOver.legalBallCount, BALLS_PER_OVER),
    extras: addCounters(innings.extras, getDeliveryExtras(delivery)),
    batting: updateBatting(innings, delivery),
    bowling: updateBowling(innings, delivery, rules),
    partnerships: updatePartnerships(innings, delivery, rules),
    currentOver,
    bowlerId: isOverComplete(currentOver) ? null : delivery.bowlerId,
    isFreeHit: rules.isFreeHitEnabled && (delivery.extraType === 'noball' || keepsFreeHit),
  };
}

function applyWicket(innings, { wicketType, batterId, dismissedId, bowlerId, fielderId }, rules) {
  if (!wicketType) return innings;
  const dismissal = { wicketType, bowlerId, fielderId };
  return dismissBatter(innings, dismissedId ?? batterId, dismissal, rules);
}

function rotateStrike(innings, delivery) {
  const changeCount = getCompletedRuns(delivery) + Number(isOverComplete(innings.currentOver));
  if (changeCount % 2 === 0) return innings;
  return { ...innings, strikerId: innings.nonStrikerId, nonStrikerId: innings.strikerId };
}

/** The players and the over come from `event`, so that a correction never reassigns it. */
export function applyDelivery(innings, event, rules) {
  const opened = openOver(setBatters(innings, event.payload), event.payload.over);
  // A correction to an earlier delivery of the same over changes this one's number.
  const delivery = { ...event.payload, ball: opened.currentOver.legalBallCount + 1 };
  const scored = applyWicket(addFigures(opened, delivery, rules), delivery, rules);
  return appendOverEntry(opened, rotateStrike(scored, delivery), { ...event, payload: delivery });
}
