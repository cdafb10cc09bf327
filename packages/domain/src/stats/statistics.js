import { formatRunRate, formatStrikeRate } from '../scoring/cricket/notation.js';

function formatRatio(dividend, divisor) {
  return divisor === 0 ? '–' : (dividend / divisor).toFixed(1);
}

/** A statistic that is the sum of one counter, by which players can also be ranked. */
function defineSum(counterName, label) {
  return { counterName, label, formatValue: (totals) => String(totals[counterName]) };
}

function defineMatchAverage(counterName, label) {
  return { label, formatValue: (totals) => formatRatio(totals[counterName], totals.matchCount) };
}

/** Runs of a result entered later have no deliveries or dismissals, so rates exclude them. */
function getLiveRuns({ runs, enteredRuns }) {
  return runs - enteredRuns;
}

const MATCHES = defineSum('matchCount', 'Matches');
const WINS = defineSum('winCount', 'Wins');
const AWARDS = defineSum('awardCount', 'Awards');
const WICKETS = defineSum('wickets', 'Wickets');
const ASSISTS = defineSum('assistCount', 'Assists');
const POINTS = defineSum('points', 'Points');
const THREES = defineSum('threePointerCount', 'Threes');
const TACKLES = defineSum('tackleCount', 'Tackles');

const BATTING_AVERAGE = {
  label: 'Average',
  formatValue: (totals) => formatRatio(getLiveRuns(totals), totals.dismissalCount),
};
const STRIKE_RATE = {
  label: 'Strike rate',
  formatValue: (totals) => formatStrikeRate(getLiveRuns(totals), totals.ballCount),
};
const ECONOMY = {
  label: 'Economy',
  formatValue: (totals) => formatRunRate(totals.concededRuns, totals.bowledBallCount),
};

const CRICKET = {
  headline: { counterName: 'runs', unit: 'run' },
  statistics: [
    BATTING_AVERAGE,
    STRIKE_RATE,
    WICKETS,
    AWARDS,
    MATCHES,
    defineSum('sixCount', 'Sixes'),
    ECONOMY,
    defineSum('catchCount', 'Catches'),
  ],
  leaderboards: [defineSum('runs', 'Runs'), WICKETS, WINS, AWARDS],
};

const GOAL_SPORT = {
  headline: { counterName: 'goalCount', unit: 'goal' },
  statistics: [defineMatchAverage('goalCount', 'Per match'), ASSISTS, WINS, AWARDS],
  leaderboards: [defineSum('goalCount', 'Goals'), ASSISTS, WINS, AWARDS],
};

const BASKETBALL = {
  headline: { counterName: 'points', unit: 'point' },
  statistics: [defineMatchAverage('points', 'Per match'), THREES, ASSISTS, AWARDS],
  leaderboards: [POINTS, THREES, WINS, AWARDS],
};

const KABADDI = {
  headline: { counterName: 'points', unit: 'point' },
  statistics: [
    defineMatchAverage('points', 'Per match'),
    defineSum('raidPoints', 'Raid points'),
    TACKLES,
    AWARDS,
  ],
  leaderboards: [POINTS, TACKLES, WINS, AWARDS],
};

function defineRallySport({ counterName, unit, label }) {
  return {
    headline: { counterName, unit },
    statistics: [
      defineMatchAverage(counterName, 'Per match'),
      defineSum('setsWon', 'Sets won'),
      defineSum('setsLost', 'Sets lost'),
      AWARDS,
    ],
    leaderboards: [WINS, defineSum('setsWon', 'Sets'), defineSum(counterName, label), AWARDS],
  };
}

const RALLY_SPORT = defineRallySport({ counterName: 'pointsWon', unit: 'point', label: 'Points' });

/** For each sport: the `headline` and `statistics` of a player, and a group's `leaderboards`. */
export const STATISTICS_BY_SPORT = {
  cricket: CRICKET,
  football: GOAL_SPORT,
  futsal: GOAL_SPORT,
  hockey: GOAL_SPORT,
  basketball: BASKETBALL,
  kabaddi: KABADDI,
  badminton: RALLY_SPORT,
  tennis: defineRallySport({ counterName: 'gamesWon', unit: 'game', label: 'Games' }),
  table_tennis: RALLY_SPORT,
  volleyball: RALLY_SPORT,
  pickleball: RALLY_SPORT,
};

/** Every counter that a statistic reads. A player's `totals` has the sum of each. */
export const COUNTER_NAMES = [
  ['matchCount', 'winCount', 'lossCount', 'drawCount', 'awardCount'],
  ['runs', 'enteredRuns', 'inningsCount', 'dismissalCount', 'ballCount', 'sixCount'],
  ['wickets', 'concededRuns', 'bowledBallCount', 'catchCount'],
  ['goalCount', 'assistCount', 'points', 'threePointerCount', 'raidPoints', 'tackleCount'],
  ['setsWon', 'setsLost', 'pointsWon', 'gamesWon'],
].flat();
