import { buildCardContent } from '@toli/domain';
import { PendingScreen, UnavailableScreen } from '../../../components';
import { useMatchQuery } from '../../matches/useMatchQuery';
import { CardEditor } from '../components/CardEditor';

export function MatchCardScreen({ route }) {
  const query = useMatchQuery(route.params.gameId, route.params.matchId);
  const { session } = query;
  if (!session) return <PendingScreen errorTitle="Couldn’t load this match" query={query} />;

  const { game, group, match, state, roster } = session;
  const content = buildCardContent(match, state, (id) => roster.getPlayer(id).shortName);
  if (!content) {
    return (
      <UnavailableScreen
        icon="star-outline"
        title="No match card yet"
        message="It’s ready once the match is over and a captain picks the Player of the Match."
      />
    );
  }

  const card = {
    ...content,
    playerName: roster.getPlayer(match.playerOfMatchId).name,
    groupName: group.name,
    startsAt: game.startsAt,
  };
  return <CardEditor session={session} card={card} />;
}
