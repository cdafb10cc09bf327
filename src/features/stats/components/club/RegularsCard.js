import { rankAttendees } from '@toli/domain';
import { AvatarStack, ListCard, ListRow } from '../../../../components';
import { formatNameList, getPlayerLabel } from '../../../../utils/names';

const MAX_LISTED_COUNT = 3;

function formatTitle(attendedCount, gameCount) {
  if (attendedCount < gameCount) return `Played ${attendedCount} of ${gameCount} games`;
  return gameCount > 2 ? `Played all ${gameCount} games` : 'Played every game';
}

/** The players who attended the most of `games`. Renders nothing if nobody attended. */
export function RegularsCard({ games, getPlayer, onPress }) {
  const leaders = rankAttendees(games).filter((entry) => entry.rank === 1);
  if (leaders.length === 0) return null;

  const players = leaders.map((entry) => getPlayer(entry.membershipId));
  const names = players.map(getPlayerLabel);
  return (
    <ListCard>
      <ListRow
        leading={<AvatarStack players={players} maxCount={MAX_LISTED_COUNT} />}
        title={formatTitle(leaders[0].value, games.length)}
        caption={formatNameList(names, MAX_LISTED_COUNT)}
        hasChevron
        minHeight={64}
        onPress={onPress}
      />
    </ListCard>
  );
}
