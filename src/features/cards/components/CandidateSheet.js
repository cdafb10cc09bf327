import { getShortTeamName } from '@toli/domain';
import { BottomSheet, RadioMark, useSheet } from '../../../components';
import { PlayerList } from '../../matches/components/PlayerList';

function formatCaption({ team, summary }, teams) {
  const teamName = team === 'both' ? 'Both sides' : getShortTeamName(teams, team);
  return [teamName, summary].filter(Boolean).join(' · ');
}

/** `candidates` is `[{ membershipId, team, summary }]`, and `teams` has `teamA` and `teamB`. */
export function CandidateSheet({ caption, candidates, teams, roster, selectedId, onSelect }) {
  const { closeSheet } = useSheet();
  const players = candidates.map((candidate) => ({
    ...roster.getPlayer(candidate.membershipId),
    caption: formatCaption(candidate, teams),
  }));

  function getRowProps(player) {
    const isSelected = player.id === selectedId;
    return {
      role: 'radio',
      'aria-label': `${player.name}, ${player.caption}`,
      'aria-checked': isSelected,
      hasChevron: false,
      trailing: <RadioMark isSelected={isSelected} />,
    };
  }

  function handleSelect(player) {
    closeSheet();
    onSelect(player);
  }

  return (
    <BottomSheet title="Player of the Match" caption={caption} isScrollable={false}>
      <PlayerList
        players={players}
        getCaption={(player) => player.caption}
        getRowProps={getRowProps}
        onSelect={handleSelect}
      />
    </BottomSheet>
  );
}
