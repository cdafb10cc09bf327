import {
  BALLS_PER_OVER,
  formatChaseEquation,
  formatCount,
  formatDeliverySymbol,
  formatDismissal,
  formatExtras,
  formatInningsScore,
  formatOvers,
  formatRunRate,
  formatStrikeRate,
  getBowlerFigures,
  getCricketPhase,
  getCurrentInnings,
  getOpponent,
  getTeamName,
  isBoundaryShot,
  listBatters,
  listBowlers,
  listCreaseIds,
  listOverDeliveries,
} from '@toli/domain';

function buildBattingTable({ getName, getShortName }, heading, batters) {
  return {
    heading,
    columns: ['R', 'B', '4s', '6s', 'SR'],
    strongColumn: 'R',
    rows: batters.map(({ id, runs, ballCount, fourCount, sixCount, dismissal, caption }) => ({
      title: getName(id),
      caption: dismissal ? formatDismissal(dismissal, getShortName) : caption,
      cells: [runs, ballCount, fourCount, sixCount, formatStrikeRate(runs, ballCount)],
    })),
  };
}

function buildBowlingTable({ getName }, bowlers) {
  return {
    heading: 'Bowling',
    columns: ['O', 'M', 'R', 'W', 'Econ'],
    strongColumn: 'W',
    rows: bowlers.map(({ id, legalBallCount: ballCount, maidenCount, runs, wickets }) => ({
      title: getName(id),
      cells: [formatOvers(ballCount), maidenCount, runs, wickets, formatRunRate(runs, ballCount)],
    })),
  };
}

function listCreaseTables(source, innings) {
  const batters = listBatters(innings)
    .filter(({ id }) => listCreaseIds(innings).includes(id))
    .map((batter) => ({
      ...batter,
      caption: batter.id === innings.strikerId ? 'On strike' : null,
    }));
  const bowlerId =
    innings.bowlerId ?? listOverDeliveries(innings.currentOver).at(-1)?.payload.bowlerId;
  const bowlers = bowlerId ? [{ id: bowlerId, ...getBowlerFigures(innings, bowlerId) }] : [];
  return [buildBattingTable(source, 'Batting', batters), buildBowlingTable(source, bowlers)];
}

function listInningsTables(source, innings) {
  const heading = `${getTeamName(source.match, innings.team)} ${formatInningsScore(innings)}`;
  const batters = listBatters(innings).map((batter) => ({
    ...batter,
    caption: batter.isRetired ? 'retired not out' : 'not out',
  }));
  const extrasText = formatExtras(innings.extras);
  return [
    {
      ...buildBattingTable(source, heading, batters),
      footnote: extrasText && `Extras: ${extrasText}`,
    },
    buildBowlingTable(source, listBowlers(innings)),
  ];
}

function getChipClassName(delivery) {
  if (delivery.wicketType) return 'wicket';
  if (delivery.extraType !== 'none') return 'extra';
  if (isBoundaryShot(delivery)) return `boundary-${delivery.runs}`;
  return delivery.runs > 1 ? 'runs' : '';
}

function buildOver(over) {
  const chips = listOverDeliveries(over).map(({ payload }) => ({
    symbol: formatDeliverySymbol(payload),
    className: getChipClassName(payload),
  }));
  const remainingCount = Math.max(BALLS_PER_OVER - over.legalBallCount, 0);
  const emptyChips = Array(remainingCount).fill({ symbol: '', className: 'remaining' });
  return { runs: over.runs, chips: [...chips, ...emptyChips] };
}

function formatStatus(state) {
  const { runs, elapsedBallCount } = getCurrentInnings(state);
  if (getCricketPhase(state) === 'innings_break') return 'Innings break';
  if (state.innings.length === 2) return formatChaseEquation(state);
  return elapsedBallCount > 0 ? `Run rate ${formatRunRate(runs, elapsedBallCount)}` : 'First over';
}

export function buildCricketPage(source) {
  const { match, state, isLive } = source;
  const innings = getCurrentInnings(state);
  const opponent = getOpponent(innings.team);
  const scorecardTables = state.innings.flatMap((tableInnings) =>
    listInningsTables(source, tableInnings),
  );
  const page = {
    teamName: getTeamName(match, innings.team),
    score: formatInningsScore(innings),
    scoreDetail: match.scores[innings.team].detail,
    statusNote:
      state.innings.length === 2 &&
      `${getTeamName(match, opponent)} ${match.scores[opponent].text}`,
  };
  if (!isLive) return { ...page, tables: scorecardTables, moreTables: [] };

  return {
    ...page,
    scoreDetail: `${formatOvers(innings.elapsedBallCount)} of ${formatCount(state.rules.overCount, 'over')}`,
    status: formatStatus(state),
    over: buildOver(innings.currentOver),
    tables: listCreaseTables(source, innings),
    moreLabel: 'Full scorecard',
    moreTables: scorecardTables,
  };
}
