import { ENTRY_KINDS, getCreditedTeam } from './kinds.js';

function getEntryName({ kind, isSendingOff }) {
  return kind === 'yellow_card' && isSendingOff ? 'Second yellow' : ENTRY_KINDS[kind].name;
}

/** @returns {import('../timed/timedState.js').EntryText} */
export function describeGoalsEntry(entry, getPlayerName) {
  const entryName = getEntryName(entry);
  const playerId = entry.scorerId ?? entry.playerId;
  const details = [
    playerId && entry.kind !== 'goal' && entryName,
    entry.assistId && `Assist ${getPlayerName(entry.assistId)}`,
  ];
  return {
    team: getCreditedTeam(entry),
    entryName,
    playerName: playerId ? getPlayerName(playerId) : null,
    caption: details.filter(Boolean).join(' · '),
  };
}
