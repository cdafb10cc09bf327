import { rankCandidates } from '@toli/domain';
import { useSheet } from '../../components';
import { useEnqueueWrite } from '../../sync/enqueueWrite';
import { CandidateSheet } from './components/CandidateSheet';

/** Returns `openCandidateSheet(onPicked)`. A pick is queued, and then `onPicked` is called. */
export function useCandidateSheet({ game, match, state, roster }) {
  const { openSheet } = useSheet();
  const enqueueWrite = useEnqueueWrite();

  return function openCandidateSheet(onPicked) {
    function handleSelect(player) {
      enqueueWrite('setPlayerOfMatch', {
        gameId: game.id,
        matchId: match.id,
        membershipId: player.id,
        playerName: player.name,
      });
      onPicked?.();
    }

    openSheet(
      <CandidateSheet
        caption={
          match.post?.card
            ? 'A new pick takes down the posted card'
            : 'Best figures first. It’s your call.'
        }
        candidates={rankCandidates(state)}
        teams={match}
        roster={roster}
        selectedId={match.playerOfMatchId}
        onSelect={handleSelect}
      />,
    );
  };
}
