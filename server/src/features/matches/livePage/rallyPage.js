import {
  formatScoreline,
  getSetName,
  getSetNoun,
  getTeamName,
  listPlayedSets,
  TEAMS,
} from '@toli/domain';

const RECENT_ROW_COUNT = 5;

function buildSetTable({ match }, sets) {
  const columns = sets.map((set, index) => String(index + 1));
  return {
    heading: getSetNoun(match.sport) === 'set' ? 'Sets' : 'Games',
    columns,
    strongColumn: columns.at(-1),
    rows: TEAMS.map((team) => ({
      title: getTeamName(match, team),
      cells: sets.map((set) => set.score[team]),
    })),
  };
}

/** Lists the rallies that changed the set's score. In tennis, those are the ones that won a game. */
function buildRecentTable({ match, getName }, set) {
  const isTennis = match.sport === 'tennis';
  const rallies = set.rallies.filter((rally) => !isTennis || rally.isGameWon);
  return {
    heading: isTennis ? 'Latest games' : 'Latest points',
    columns: ['Score'],
    strongColumn: 'Score',
    rows: rallies
      .slice(-RECENT_ROW_COUNT)
      .reverse()
      .map(({ team, scorerId, score }) => ({
        title: getTeamName(match, team),
        caption: scorerId && getName(scorerId),
        cells: [formatScoreline(score)],
      })),
  };
}

function describePlay({ match, state }) {
  const { A, B } = match.scores;
  return {
    scoreDetail: A.detail && `${A.detail}–${B.detail} in this game`,
    status: getSetName(state, state.sets.length - 1),
    statusNote: `${getTeamName(match, state.serve.team)} to serve`,
  };
}

export function buildRallyPage(source) {
  const sets = listPlayedSets(source.state);
  const countWins = (team) => sets.filter((set) => set.winner === team).length;
  const isScoredInSets = !source.isLive && sets.length > 1;
  return {
    score: formatScoreline(
      isScoredInSets ? { A: countWins('A'), B: countWins('B') } : sets.at(-1).score,
    ),
    ...(source.isLive && describePlay(source)),
    tables: [buildSetTable(source, sets), buildRecentTable(source, sets.at(-1))],
    moreTables: [],
  };
}
