// A card is laid out in card units: it is CARD_WIDTH wide at any size on screen.

export const CARD_WIDTH = 360;
export const CARD_CENTER_X = CARD_WIDTH / 2;
export const CARD_GUTTER = 18;
export const CARD_CONTENT_WIDTH = CARD_WIDTH - 2 * CARD_GUTTER;

const EXPORT_PIXELS_PER_UNIT = 3;
const GROUND_FAR_WIDTH = 256;
const GROUND_NEAR_WIDTH = 332;
const MAX_NAME_LINE_LENGTH = 22;

/** The `Y` of a text is its centre line. The ground is the playing area under the art. */
export const CARD_FORMATS = {
  post: {
    label: 'Post',
    height: 450,
    headerY: 24,
    titleY: 56,
    nameY: 94,
    figureY: 166,
    figureSize: 112,
    captionY: 224,
    artTopY: 134,
    stackTopY: 226,
    groundY: 250,
    groundDepth: 92,
    legendY: 358,
    bandY: 374,
  },
  story: {
    label: 'Story',
    height: 640,
    headerY: 40,
    titleY: 84,
    nameY: 124,
    figureY: 206,
    figureSize: 128,
    captionY: 272,
    artTopY: 180,
    stackTopY: 286,
    groundY: 366,
    groundDepth: 140,
    legendY: 528,
    bandY: 548,
  },
};

/** In pixels. */
export function getExportSize(format) {
  return {
    width: CARD_WIDTH * EXPORT_PIXELS_PER_UNIT,
    height: format.height * EXPORT_PIXELS_PER_UNIT,
  };
}

export function getGroundCenterY(format) {
  return format.groundY + format.groundDepth / 2;
}

export function interpolateValue(start, end, fraction) {
  return start + (end - start) * fraction;
}

/** Projects a point of the ground. Both fractions are 0 at its far left corner. */
export function projectPoint(format, lengthFraction, depthFraction) {
  const width = interpolateValue(GROUND_FAR_WIDTH, GROUND_NEAR_WIDTH, depthFraction);
  return {
    x: CARD_CENTER_X + (lengthFraction - 0.5) * width,
    y: format.groundY + depthFraction * format.groundDepth,
  };
}

/** Moves ascending `positions` apart until they differ by `minGap`, with none above `maxPosition`. */
export function spreadPositions(positions, minGap, maxPosition) {
  const result = [];
  positions.forEach((position, index) => {
    const lowerBound = index === 0 ? position : result[index - 1] + minGap;
    const upperBound = maxPosition - (positions.length - 1 - index) * minGap;
    result.push(Math.min(Math.max(position, lowerBound), upperBound));
  });
  return result;
}

/** Returns one line, or two of similar length for a name that would be too small on one. */
export function splitNameLines(name) {
  const words = name.split(' ');
  if (name.length <= MAX_NAME_LINE_LENGTH || words.length === 1) return [name];
  const getImbalance = ([first, second]) => Math.abs(first.length - second.length);
  return words
    .slice(1)
    .map((_, index) => [words.slice(0, index + 1).join(' '), words.slice(index + 1).join(' ')])
    .sort((a, b) => getImbalance(a) - getImbalance(b))[0];
}
