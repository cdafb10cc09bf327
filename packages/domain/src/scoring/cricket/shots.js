import { sumField } from '../../collections.js';
import { listOverDeliveries, listOvers } from './innings.js';

/** A right-hander's field, clockwise from `angleDeg` 0, which is straight behind the batter. */
export const FIELD_REGIONS = [
  'Fine leg',
  'Square leg',
  'Mid-wicket',
  'Long on',
  'Long off',
  'Cover',
  'Point',
  'Third man',
];

export const FIELD_REGION_DEG = 360 / FIELD_REGIONS.length;

export function getFieldRegion(angleDeg) {
  return FIELD_REGIONS[Math.floor(angleDeg / FIELD_REGION_DEG)];
}

/** Returns the payloads of the deliveries in `innings` that have a shot direction. */
export function listShots(innings) {
  return listOvers(innings)
    .flatMap(listOverDeliveries)
    .map((entry) => entry.payload)
    .filter((delivery) => delivery.angleDeg !== undefined);
}

export function sumLegSideRuns(shots) {
  const legSideShots = shots.filter((shot) => shot.angleDeg < 180);
  return sumField(legSideShots, 'runs');
}
