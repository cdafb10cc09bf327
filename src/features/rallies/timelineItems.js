import {
  formatCount,
  formatScoreline,
  getSetName,
  getTeamName,
  listTennisGames,
} from '@toli/domain';
import { formatTennisCall } from './rallyText';

function buildPoint(rally, label, roster) {
  return {
    team: rally.team,
    label,
    scorerName: rally.scorerId && roster.getPlayer(rally.scorerId).shortName,
  };
}

function formatGameTitle(match, { isTiebreak, isGameWon, team, servingTeam }) {
  if (isTiebreak) return isGameWon ? `Tiebreak to ${getTeamName(match, team)}` : 'Tiebreak';
  if (!isGameWon) return `${getTeamName(match, servingTeam)} serving`;
  return `${getTeamName(match, team)} ${team === servingTeam ? 'held' : 'broke'}`;
}

function listGameRows({ match, roster }, set) {
  return listTennisGames(set).map((rallies) => ({
    title: formatGameTitle(match, rallies.at(-1)),
    scoreText: formatScoreline(rallies.at(-1).score),
    points: rallies.map((rally) => buildPoint(rally, formatTennisCall(rally), roster)),
  }));
}

function buildSetRow({ match, roster }, set) {
  return {
    title: set.winner ? `${getTeamName(match, set.winner)} won` : 'Not finished',
    scoreText: formatScoreline(set.score),
    points: set.rallies
      .filter((rally) => !rally.isScoreless)
      .map((rally) => buildPoint(rally, formatScoreline(rally.score), roster)),
  };
}

/**
 * Returns the items of the point timeline: a row for each set that was scored live or, in tennis,
 * for each game. The first row of a set has its `heading`.
 */
export function listTimelineItems(session) {
  const { state } = session;
  return state.sets.flatMap((set, setIndex) => {
    if (set.rallies.length === 0) return [];
    const heading = {
      title: getSetName(state, setIndex),
      note: formatCount(set.rallies.length, 'rally', 'rallies'),
    };
    const rows =
      state.sport === 'tennis' ? listGameRows(session, set) : [buildSetRow(session, set)];
    return rows.map((row, index) => ({
      ...row,
      id: `${setIndex}-${index}`,
      heading: index === 0 ? heading : null,
      isLast: index === rows.length - 1,
    }));
  });
}
