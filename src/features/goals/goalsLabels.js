import { ENTRY_KINDS, getTeamName, KINDS_BY_SPORT } from '@toli/domain';

/** PlayerTables leaves out the columns that a sport does not use. */
export const PLAYER_COLUMNS = [
  { figureName: 'goalCount', heading: 'Goals', name: 'Goals' },
  { figureName: 'points', heading: 'Pts', name: 'Points' },
  { figureName: 'twoPointerCount', heading: '2s', name: 'Two-pointers' },
  { figureName: 'threePointerCount', heading: '3s', name: 'Three-pointers' },
  { figureName: 'freeThrowCount', heading: 'FT', name: 'Free throws' },
  { figureName: 'assistCount', heading: 'Ast', name: 'Assists' },
  { figureName: 'ownGoalCount', heading: 'OG', name: 'Own goals' },
  { figureName: 'greenCardCount', heading: 'GC', name: 'Green cards' },
  { figureName: 'yellowCardCount', heading: 'YC', name: 'Yellow cards' },
  { figureName: 'redCardCount', heading: 'RC', name: 'Red cards' },
];

export function isBasketSport(sport) {
  return KINDS_BY_SPORT[sport].score.includes('field_goal');
}

export function getScoreNoun(sport) {
  return isBasketSport(sport) ? 'basket' : 'goal';
}

/** Returns the options of a SegmentedControl for the kinds of the event type `type`. */
export function listKindOptions(sport, type) {
  return KINDS_BY_SPORT[sport][type].map((kind) => {
    const { name, points } = ENTRY_KINDS[kind];
    return { value: kind, label: isBasketSport(sport) ? `+${points}` : name };
  });
}

/** For example "Kabir scored", or "Pashan FC missed" without a player. */
export function formatKick({ match, roster }, { team, kind, scorerId }) {
  const name = scorerId ? roster.getPlayer(scorerId).shortName : getTeamName(match, team);
  return `${name} ${kind === 'shootout_goal' ? 'scored' : 'missed'}`;
}
