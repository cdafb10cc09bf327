import { getOpponent, getTeamName } from '@toli/domain';

const MIN_SHORT_NAME_LENGTH = 4;

function getLastWord(name) {
  return name.split(' ').at(-1);
}

/** Returns "Kings" for "Misal Kings", or the whole name if its last word does not identify it. */
export function getShortTeamName(match, team) {
  const lastWord = getLastWord(getTeamName(match, team));
  const isDistinct = lastWord !== getLastWord(getTeamName(match, getOpponent(team)));
  return isDistinct && lastWord.length >= MIN_SHORT_NAME_LENGTH
    ? lastWord
    : getTeamName(match, team);
}

export function formatToss(match, { tossWinner, tossDecision }) {
  return `${getTeamName(match, tossWinner)} won the toss and chose to ${tossDecision}`;
}
