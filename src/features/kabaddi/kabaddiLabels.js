import { sumPointsBySource, sumScore } from '@toli/domain';

const SOURCE_LABELS = {
  raid: 'Raid',
  tackle: 'Tackle',
  bonus: 'Bonus',
  allOut: 'All out',
  technical: 'Technical',
};

export const PLAYER_COLUMNS = [
  { figureName: 'points', heading: 'Pts', name: 'Points' },
  { figureName: 'raidCount', heading: 'R', name: 'Raids' },
  { figureName: 'raidPoints', heading: 'Tch', name: 'Touch points' },
  { figureName: 'bonusPoints', heading: 'Bon', name: 'Bonus points' },
  { figureName: 'tacklePoints', heading: 'Tkl', name: 'Tackle points' },
];

/** Returns the rows of ComparisonBars. Technical points are rare, so they show only once given. */
export function listPointSourceRows(state) {
  return Object.entries(SOURCE_LABELS)
    .map(([source, label]) => ({ source, label, score: sumPointsBySource(state, source) }))
    .filter(({ source, score }) => source !== 'technical' || sumScore(score) > 0);
}
