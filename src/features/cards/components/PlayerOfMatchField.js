import { partitionByKey } from '@toli/domain';
import { ListCard, ListRow, Text, useSheet } from '../../../components';
import { CandidateSheet } from './CandidateSheet';

function listCandidates(lineup) {
  return partitionByKey(lineup.players, (player) => player.membershipId).map((entries) =>
    entries.length > 1 ? { ...entries[0], team: 'both' } : entries[0],
  );
}

/** The optional pick in the form for a result. `player` is the picked player, or null. */
export function PlayerOfMatchField({ lineup, roster, player, onChange }) {
  const { openSheet } = useSheet();

  function openCandidateSheet() {
    openSheet(
      <CandidateSheet
        caption="You can change this later"
        candidates={listCandidates(lineup)}
        teams={lineup}
        roster={roster}
        selectedId={player?.id}
        onSelect={onChange}
      />,
    );
  }

  return (
    <ListCard>
      <ListRow
        icon={player ? 'star' : 'star-outline'}
        title="Player of the Match"
        caption={player?.name}
        trailing={<Text color="textSubtle">{player ? 'Change' : 'Pick'}</Text>}
        hasChevron
        onPress={openCandidateSheet}
      />
    </ListCard>
  );
}
