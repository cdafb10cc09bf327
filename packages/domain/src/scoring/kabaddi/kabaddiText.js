import { formatCount } from '../../input/index.js';
import { getOpponent } from '../sides.js';

function formatTouches(raid) {
  return formatCount(raid.points, 'touch', 'touches');
}

/** For example "2 touches and bonus". Empty for a raid that scored nothing. */
function formatRaidPoints(raid) {
  if (raid.points === 0) return raid.hasBonus ? 'Bonus' : '';
  return raid.hasBonus ? `${formatTouches(raid)} and bonus` : formatTouches(raid);
}

function describeTackle(raid, getPlayerName) {
  const raidPointsText = formatRaidPoints(raid);
  return {
    team: getOpponent(raid.team),
    entryName: raid.isSuperTackle ? 'Super tackle' : 'Tackle',
    playerId: raid.tacklerId,
    details: [
      raid.scorerId && `${getPlayerName(raid.scorerId)} out`,
      raidPointsText && `${raidPointsText} conceded`,
    ],
  };
}

function describeResult(entry, getPlayerName) {
  const { type, team, scorerId: playerId, points } = entry;
  if (type === 'technical_point') {
    const entryName = points === 1 ? 'Technical point' : `${points} technical points`;
    return { team, entryName, details: [] };
  }
  if (entry.isRaiderOut) return describeTackle(entry, getPlayerName);
  const entryName = formatRaidPoints(entry) || 'Empty raid';
  return { team, entryName, playerId, details: [entry.isSuperRaid && 'Super raid'] };
}

/** @returns {import('../timed/timedState.js').EntryText} */
export function describeKabaddiEntry(entry, getPlayerName) {
  const { team, entryName, playerId, details } = describeResult(entry, getPlayerName);
  const captions = [playerId && entryName, ...details, entry.isAllOut && 'All out'];
  return {
    team,
    entryName,
    playerName: playerId ? getPlayerName(playerId) : null,
    caption: captions.filter(Boolean).join(' · '),
  };
}
