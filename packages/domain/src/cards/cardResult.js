import {
  formatClock,
  formatFixture,
  getCreditedTeam,
  getEngine,
  getOpponent,
  getShootoutScore,
  getTeamName,
  TEAMS,
} from '../scoring/index.js';

// The characters that stay legible on one line of a card.
const MAX_DETAIL_LENGTH = 64;

function listTeamsWinnerFirst({ winner }) {
  return winner === 'B' ? ['B', 'A'] : TEAMS;
}

function describeTotals(match) {
  const teamTexts = listTeamsWinnerFirst(match).map((team) => {
    const { text, detail } = match.scores[team];
    return `${getTeamName(match, team)} ${/\d/.test(text) ? text : detail.toLowerCase()}`;
  });
  return { title: match.resultText, detail: teamTexts.join(' · ') };
}

function formatOpponent(match) {
  return `Against ${getTeamName(match, getOpponent(match.winner))}`;
}

/** The `resultText` of a win already has the score, unless a shoot-out decided it. */
function describeScoreline(match, state) {
  if (!TEAMS.includes(match.winner) || getShootoutScore(state)) return describeTotals(match);
  return { title: match.resultText, detail: formatOpponent(match) };
}

/** For example "Kabir 6' 36', Yash 21'". */
function formatScorers(goals, getName) {
  const textsById = new Map();
  for (const { scorerId, clock, kind } of goals) {
    const minuteText = formatClock(clock) + (kind === 'own_goal' ? ' (og)' : '');
    textsById.set(scorerId, `${textsById.get(scorerId) ?? getName(scorerId)} ${minuteText}`);
  }
  return [...textsById.values()].join(', ');
}

/** Returns an empty string unless every goal has a scorer and a minute, and they fit on a line. */
function formatGoalList(teams, state, getName) {
  const goals = state.entries.filter((entry) => entry.type === 'score');
  if (state.totals.length > 0 || !goals.every((goal) => goal.scorerId && goal.clock)) return '';
  const text = teams
    .map((team) => goals.filter((goal) => getCreditedTeam(goal) === team))
    .map((teamGoals) => formatScorers(teamGoals, getName))
    .filter(Boolean)
    .join(' · ');
  return text.length <= MAX_DETAIL_LENGTH ? text : '';
}

function describeGoals(match, state, getName) {
  const [first, second] = listTeamsWinnerFirst(match);
  const isDecidedByGoals = match.winner && state.sport !== 'basketball' && !getShootoutScore(state);
  const detail = isDecidedByGoals && formatGoalList([first, second], state, getName);
  if (!detail) return describeScoreline(match, state);
  const scoreline = `${state.score[first]}–${state.score[second]}`;
  return {
    title: `${getTeamName(match, first)} ${scoreline} ${getTeamName(match, second)}`,
    detail,
  };
}

/** The card's art already shows the set scores. */
function describeRallies(match) {
  const { winner, resultText } = match;
  if (!TEAMS.includes(winner)) return { title: resultText, detail: formatFixture(match) };
  return {
    title: `${getTeamName(match, winner)} won`,
    detail: formatOpponent(match),
  };
}

const DESCRIBERS_BY_ENGINE = {
  cricket: describeTotals,
  goals: describeGoals,
  kabaddi: describeScoreline,
  rallies: describeRallies,
};

/** Returns `{ title, detail }`, the two lines at the bottom of a card. */
export function describeCardResult(match, state, getName) {
  return DESCRIBERS_BY_ENGINE[getEngine(match.sport).key](match, state, getName);
}
