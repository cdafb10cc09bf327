import { useNavigation } from '@react-navigation/native';
import { isGameOpen } from '@toli/domain';
import moment from 'moment';
import { LinkButton, ListCard, ScreenBody, SectionHeader } from '../../../components';
import { useNow } from '../../../utils/useNow';
import { AdBanner } from '../../ads/components/AdBanner';
import { ComingUpRow } from '../../games/components/ComingUpRow';
import { useGames } from '../../games/useGames';
import { useRsvp } from '../../games/useRsvp';
import { LiveMatchCard } from '../../matches/components/LiveMatchCard';
import { HomeDuesCard } from '../../payments/components/HomeDuesCard';
import { GroupShortcuts } from './GroupShortcuts';
import { NextGameCard } from './NextGameCard';
import { NoGameCard } from './NoGameCard';

const MAX_COMING_UP_COUNT = 3;
// A match that nobody ended leaves Home after this time.
const MAX_LIVE_HOURS = 24;

function listLiveMatches(games, now) {
  return games
    .filter((game) => game.status !== 'cancelled')
    .filter((game) => moment(now).diff(game.startsAt, 'hours') < MAX_LIVE_HOURS)
    .flatMap((game) => game.matches.map((match) => ({ game, match })))
    .filter(({ match }) => match.status === 'live');
}

/** The primary action is the unanswered game, and then Pay. */
function NextGameAndDues({ game }) {
  const rsvp = useRsvp(game);
  const isReplyDue = rsvp.canReply && rsvp.status === 'unanswered';
  return (
    <>
      <NextGameCard game={game} rsvp={rsvp} isPrimary={isReplyDue} />
      <HomeDuesCard isPrimary={!isReplyDue} />
    </>
  );
}

/** Home for a user with at least one group, drawn from the cache. */
export function HomeFeed({ groups, onRefresh }) {
  const navigation = useNavigation();
  const { games, upcomingGames } = useGames(groups.map((group) => group.id));
  const liveMatches = listLiveMatches(games, useNow());
  // A game with a live match already has a card, so a later game takes precedence.
  const idleGames = upcomingGames.filter((game) => !liveMatches.some((live) => live.game === game));
  const nextGame = idleGames.find(isGameOpen) ?? upcomingGames.find(isGameOpen);
  const otherGames = idleGames.filter((game) => game !== nextGame);

  return (
    <>
      <AdBanner />
      <ScreenBody onRefresh={onRefresh}>
        {liveMatches.map(({ game, match }) => (
          <LiveMatchCard key={match.id} game={game} match={match} />
        ))}
        {nextGame ? (
          <NextGameAndDues game={nextGame} />
        ) : (
          <>
            <NoGameCard groups={groups} />
            <HomeDuesCard isPrimary />
          </>
        )}
        {otherGames.length > 0 ? (
          <>
            <SectionHeader
              title="Coming up"
              action={
                <LinkButton
                  label={`All ${upcomingGames.length}`}
                  hasChevron
                  onPress={() => navigation.navigate('UpcomingGames')}
                />
              }
            />
            <ListCard>
              {otherGames.slice(0, MAX_COMING_UP_COUNT).map((game) => (
                <ComingUpRow key={game.id} game={game} />
              ))}
            </ListCard>
          </>
        ) : (
          <GroupShortcuts groups={groups} />
        )}
      </ScreenBody>
    </>
  );
}
