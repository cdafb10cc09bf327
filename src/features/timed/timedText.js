import {
  formatClock,
  formatScoreline,
  getBreakName,
  getEngine,
  getLeader,
  getPeriodName,
  getTeamName,
} from '@toli/domain';
import { findLastEntry } from './timedSession';

export function describeEntry({ state, roster }, entry) {
  return getEngine(state.sport).describeEntry(entry, (id) => roster.getPlayer(id).shortName);
}

/** For example "Goal by Kabir, 36'", or "Goal for Wakad Utd" without a player and a minute. */
export function formatEntry(session, entry) {
  const { team, entryName, playerName } = describeEntry(session, entry);
  const creditedName = playerName ?? getTeamName(session.match, team);
  const text = `${entryName} ${playerName && entry.type !== 'card' ? 'by' : 'for'} ${creditedName}`;
  return entry.clock ? `${text}, ${formatClock(entry.clock)}` : text;
}

/** Returns the name of the current period or break. */
export function formatPhase({ rules, timer, shootout }) {
  if (shootout) return 'Shoot-out';
  if (timer.period === 0) return 'Not started';
  const getName = timer.status === 'break' ? getBreakName : getPeriodName;
  return getName(rules, timer.period);
}

/** Returns the title of a keypad's LastEventRow. */
export function formatLastEvent(session) {
  const { state } = session;
  const entry = findLastEntry(session);
  if (entry) return formatEntry(session, entry);
  return state.timer.status === 'break' ? formatPhase(state) : `${formatPhase(state)} started`;
}

/** `teams` is a match or a lineup. */
export function formatSaveLabel(teams, score) {
  const leader = getLeader(score);
  if (leader === 'draw') return `Save ${formatScoreline(score)} draw`;
  return `Save ${formatScoreline(score, leader)} win for ${getTeamName(teams, leader)}`;
}
