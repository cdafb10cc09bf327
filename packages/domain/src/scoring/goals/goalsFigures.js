import { sumPlayerFigures } from '../timed/timedState.js';
import { ENTRY_KINDS, getCreditedTeam, KINDS_BY_SPORT } from './kinds.js';

function buildZeroFigures(sport) {
  const { score, card } = KINDS_BY_SPORT[sport];
  const names = [...score, ...card].flatMap((kind) => Object.keys(ENTRY_KINDS[kind].figures));
  return Object.fromEntries([...names, 'assistCount'].map((name) => [name, 0]));
}

function listIncrements({ type, kind, scorerId, assistId, playerId, isSendingOff }) {
  const { figures } = ENTRY_KINDS[kind];
  return [
    [
      scorerId ?? playerId,
      type === 'card' ? { ...figures, redCardCount: Number(isSendingOff) } : figures,
    ],
    [assistId, { assistCount: 1 }],
  ];
}

export function getGoalsFigures(state) {
  const zeroFigures = buildZeroFigures(state.sport);
  return sumPlayerFigures(state, {
    zeroFigures,
    pointsFigureName: 'points' in zeroFigures ? 'points' : 'goalCount',
    increments: state.entries.flatMap(listIncrements),
  });
}

/** Returns how many entries of `kind` are credited to each team. */
export function countEntriesByKind({ entries }, kind) {
  const countEntries = (team) =>
    entries.filter((entry) => entry.kind === kind && getCreditedTeam(entry) === team).length;
  return { A: countEntries('A'), B: countEntries('B') };
}
