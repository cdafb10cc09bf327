import { getTeamName } from '@toli/domain';

export function formatToss(match, { tossWinner, tossDecision }) {
  return `${getTeamName(match, tossWinner)} won the toss and chose to ${tossDecision}`;
}
