import { getErrorMessage } from '../../../api/errorMessages';
import { PendingScreen, UnavailableScreen } from '../../../components';
import { MatchView } from '../components/MatchView';
import { getEngineViews } from '../engineViews';
import { useMatchQuery } from '../useMatchQuery';

/** The screen of the Scorer and Scorecard routes. The match's engine supplies both views. */
export function MatchScreen({ route }) {
  const query = useMatchQuery(route.params.gameId, route.params.matchId);
  const { session, error } = query;

  if (error?.code === 'not_found') {
    return (
      <UnavailableScreen
        icon="scoreboard-outline"
        title="This match is gone"
        message={getErrorMessage(error)}
      />
    );
  }
  if (!session) return <PendingScreen errorTitle="Couldn’t load this match" query={query} />;

  const { Scorer, Scorecard } = getEngineViews(session.match.sport);
  const View = route.name === 'Scorer' ? Scorer : Scorecard;
  return <MatchView key={session.match.id} View={View} session={session} />;
}
