import { DOUBLES_SIDE_SIZE } from '@toli/domain';

const SINGLES = { value: 1, label: 'Singles', rotateLabel: 'Rotate' };
const DOUBLES = { value: DOUBLES_SIDE_SIZE, label: 'Doubles', rotateLabel: 'Rotate pairs' };

/** `value` is the side size. */
export const RACKET_FORMATS = [SINGLES, DOUBLES];

export function getRacketFormat(playingCount) {
  return playingCount > 2 ? DOUBLES : SINGLES;
}
