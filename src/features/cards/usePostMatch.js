import { useToast } from '../../components';
import { useEnqueueWrite } from '../../sync/enqueueWrite';

/** Returns `postMatch(card)`, which queues the match's post. `card` is null for the scorecard alone. */
export function usePostMatch({ game, group, match, roster }) {
  const enqueueWrite = useEnqueueWrite();
  const showToast = useToast();

  return function postMatch(card) {
    enqueueWrite('postMatch', {
      gameId: game.id,
      matchId: match.id,
      resultText: match.resultText,
      post: { authorId: roster.viewer.id, card },
    });
    showToast({ message: `Posted to ${group.name}` });
  };
}
