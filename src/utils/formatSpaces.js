const NO_BREAK_SPACE = '\u00a0';

/**
 * Doubles the spaces around each `·` in `text`, because Outfit's narrow space barely separates it
 * from the words. A line then cannot break before a `·`, or between a time and its am or pm.
 */
export function formatSpaces(text) {
  return text
    .replace(/ ·/g, `${NO_BREAK_SPACE}${NO_BREAK_SPACE}·${NO_BREAK_SPACE}`)
    .replace(/(\d) ([ap]m)\b/g, `$1${NO_BREAK_SPACE}$2`);
}
