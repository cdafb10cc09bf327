function buildPreset(pointsPerSet, overrides) {
  return { pointsPerSet, finalSetPoints: pointsPerSet, pointCap: null, ...overrides };
}

/** The usual set lengths of each sport, as partial rules. The first is the default. */
export const RALLY_PRESETS = {
  badminton: [buildPreset(21, { pointCap: 30 }), buildPreset(15, { pointCap: 21 })],
  tennis: [{ gamesPerSet: 6 }, { gamesPerSet: 4 }],
  table_tennis: [buildPreset(11), buildPreset(21)],
  volleyball: [25, 21, 15].map((points) => buildPreset(points, { finalSetPoints: 15 })),
  pickleball: [buildPreset(11), buildPreset(15), buildPreset(21)],
};

/** Returns the index of the preset that `rules` match, or -1 for custom rules. */
export function findPresetIndex({ sport, rules }) {
  return RALLY_PRESETS[sport].findIndex((preset) =>
    Object.entries(preset).every(([key, value]) => rules[key] === value),
  );
}

/** Returns `rules` with `pointsPerSet`, a deciding set that is no longer and a cap that is no lower. */
export function changePointsPerSet(rules, pointsPerSet) {
  const hasShorterFinalSet = rules.finalSetPoints < rules.pointsPerSet;
  return {
    ...rules,
    pointsPerSet,
    finalSetPoints: hasShorterFinalSet
      ? Math.min(rules.finalSetPoints, pointsPerSet)
      : pointsPerSet,
    pointCap: rules.pointCap === null ? null : Math.max(rules.pointCap, pointsPerSet),
  };
}
