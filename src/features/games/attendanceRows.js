import { listAttendeeIds, partitionGoingIds } from '@toli/domain';

const COLUMN_COUNT = 2;

function buildSectionRows({ title, ids }) {
  const tileRows = Array.from({ length: Math.ceil(ids.length / COLUMN_COUNT) }, (_, index) => ({
    ids: ids.slice(index * COLUMN_COUNT, (index + 1) * COLUMN_COUNT),
  }));
  return [{ title, ids }, ...tileRows];
}

/**
 * Returns the attendance sheet's rows: for each section `{ title, ids }`, then `{ ids }` for each
 * row of tiles. An attendee who has since left the roster is listed too.
 */
export function buildAttendanceRows(game, players) {
  const { goingIds, waitlistIds } = partitionGoingIds(game);
  const repliedIds = new Set([...goingIds, ...waitlistIds]);
  const allIds = new Set([...players.map((player) => player.id), ...listAttendeeIds(game)]);
  return [
    { title: 'Said going', ids: goingIds },
    { title: 'Waitlist', ids: waitlistIds },
    {
      title: repliedIds.size > 0 ? 'Everyone else' : 'Everyone',
      ids: [...allIds].filter((id) => !repliedIds.has(id)),
    },
  ]
    .filter(({ ids }) => ids.length > 0)
    .flatMap(buildSectionRows);
}
