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
  const raiderName = raid.scorerId ? getPlayerName(raid.scorerId) : 'the raider';
  const raidPointsText = formatRaidPoints(raid);
  return {
    team: getOpponent(raid.team),
    entryName: raid.isSuperTackle ? 'Super tackle' : 'Tackle',
    playerId: raid.tacklerId,
    details: [
      `${raid.tacklerId ? 'Tackled' : 'Stopped'} ${raiderName}`,
      raid.tacklerId && raid.isSuperTackle && 'Super tackle',
      raidPointsText && `${raidPointsText} conceded`,
    ],
  };
}

function describeReturnedRaid(raid) {
  const entryName = formatRaidPoints(raid) || 'Empty raid';
  const details = [raid.scorerId && entryName, raid.isSuperRaid && 'Super raid'];
  return { team: raid.team, entryName, playerId: raid.scorerId, details };
}

function describeTechnicalPoint({ team, points }) {
  return {
    team,
    entryName: points === 1 ? 'Technical point' : `${points} technical points`,
    details: [],
  };
}

function describeResult(entry, getPlayerName) {
  if (entry.type === 'technical_point') return describeTechnicalPoint(entry);
  return entry.isRaiderOut ? describeTackle(entry, getPlayerName) : describeReturnedRaid(entry);
}

/** @returns {import('../timed/timedState.js').EntryText} */
export function describeKabaddiEntry(entry, getPlayerName) {
  const { team, entryName, playerId, details } = describeResult(entry, getPlayerName);
  return {
    team,
    entryName,
    playerName: playerId ? getPlayerName(playerId) : null,
    caption: [...details, entry.isAllOut && 'All out'].filter(Boolean).join(' · '),
  };
}
