import { getEngine, getOpponent, getShortTeamName } from '../scoring/index.js';
import { findCandidate } from './candidates.js';
import { buildCardArt } from './cardArt.js';
import { describeCardResult } from './cardResult.js';

/** A player on both sides is shown with the winners. */
function getCardTeam(match, { team }) {
  if (team !== 'both') return team;
  return match.winner === 'B' ? 'B' : 'A';
}

/** For a player without figures. `figure` is empty if the team has no score either. */
function describeTeamScore(match, team) {
  const [text, opponentText] = [team, getOpponent(team)].map((side) => match.scores[side].text);
  const caption = `for ${getShortTeamName(match, team)}`;
  if (!/^[\d/]+$/.test(text)) return { figure: '', caption };
  return { figure: match.sport === 'cricket' ? text : `${text}–${opponentText}`, caption };
}

function findPartnerId(state, { membershipId, team }) {
  const isPair = getEngine(state.sport).key === 'rallies' && state.players[team].length === 2;
  return isPair ? state.players[team].find((id) => id !== membershipId) : undefined;
}

function buildHeadline({ match, state, getName }, player) {
  if (player.contributions.length === 0) return describeTeamScore(match, player.team);
  const { figure, caption } = player.contributions[0];
  const partnerId = findPartnerId(state, player);
  return { figure, caption: partnerId ? `${caption}, with ${getName(partnerId)}` : caption };
}

/**
 * Returns what the card of `match` shows, or null unless the match is finished and has a Player of
 * the Match. `getName` maps a membership id to a short name. The player's team is first in
 * `teamNames`.
 */
export function buildCardContent(match, state, getName) {
  const candidate = findCandidate(state, match.playerOfMatchId);
  if (match.status !== 'completed' || !candidate) return null;
  const team = getCardTeam(match, candidate);
  const player = { ...candidate, team };
  return {
    sport: match.sport,
    summary: player.summary,
    teamNames: [team, getOpponent(team)].map((side) => getShortTeamName(match, side)),
    headline: buildHeadline({ match, state, getName }, player),
    art: buildCardArt(state, player),
    result: describeCardResult(match, state, getName),
  };
}
