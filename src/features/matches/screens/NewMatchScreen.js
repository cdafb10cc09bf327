import { PendingScreen, UnavailableScreen } from '../../../components';
import { useGameQuery } from '../../games/useGame';
import { useRoster } from '../../groups/useRoster';
import { NewMatchSteps } from '../components/NewMatchSteps';

export function NewMatchScreen({ route }) {
  const { gameId, mode } = route.params;
  const query = useGameQuery(gameId);
  const { game, group } = query;
  const roster = useRoster(game?.groupId);

  if (!game) return <PendingScreen errorTitle="Couldn’t load this game" query={query} />;
  if (game.status === 'cancelled') {
    return (
      <UnavailableScreen
        sport={game.sport}
        title="This game was cancelled"
        message="Schedule another game to score a match."
      />
    );
  }
  if (!roster.isCaptain) {
    return (
      <UnavailableScreen
        sport={game.sport}
        title="A captain starts the match"
        message="Once it has started, they can hand the scoring to you."
      />
    );
  }
  return <NewMatchSteps game={game} group={group} roster={roster} isLive={mode !== 'result'} />;
}
