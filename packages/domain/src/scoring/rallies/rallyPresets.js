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
