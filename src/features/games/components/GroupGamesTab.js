import {
  Button,
  EmptyState,
  InlineErrorState,
  ScreenBody,
  ScreenFooter,
  ScreenList,
  ScreenSkeleton,
  Skeleton,
  SkeletonRows,
} from '../../../components';
import { ExampleResultCard } from '../../example/components/ExampleResultCard';
import { useGroup } from '../../groups/useGroup';
import { useRoster } from '../../groups/useRoster';
import { useGroupGamesQuery } from '../useGames';
import { useOpenScheduleGame } from '../useOpenScheduleGame';
import { PastGameCard } from './PastGameCard';
import { UpcomingSection } from './UpcomingSection';

function PageSkeleton() {
  return (
    <Skeleton>
      <SkeletonRows rowCount={1} />
    </Skeleton>
  );
}

function GameList({ groupId, isCaptain }) {
  const query = useGroupGamesQuery(groupId);
  const { upcomingGames, pastGames } = query;
  const ResultCard = useGroup(groupId)?.isExample ? ExampleResultCard : PastGameCard;

  if (!query.hasData && !query.error) return <ScreenSkeleton />;
  if (!query.hasData) {
    return (
      <ScreenBody>
        <InlineErrorState title="Couldn’t load the games" query={query} />
      </ScreenBody>
    );
  }
  if (upcomingGames.length === 0 && pastGames.length === 0) {
    const message = isCaptain
      ? 'Set a game up once and let it repeat. Toli asks who’s in every week.'
      : 'You’ll hear as soon as a captain schedules one.';
    return (
      <ScreenBody onRefresh={query.refetch}>
        <EmptyState icon="calendar-plus" title="No games yet" message={message} />
      </ScreenBody>
    );
  }
  return (
    <ScreenList
      data={pastGames}
      keyExtractor={(game) => game.id}
      renderItem={({ item: game }) => <ResultCard game={game} />}
      ListHeaderComponent={<UpcomingSection upcomingGames={upcomingGames} pastGames={pastGames} />}
      ListFooterComponent={query.isLoadingPage ? PageSkeleton : null}
      onEndReached={query.fetchNextPage}
      onRefresh={query.refetch}
    />
  );
}

/** The body and footer of a group's Games tab. */
export function GroupGamesTab({ groupId }) {
  const group = useGroup(groupId);
  const { isCaptain } = useRoster(groupId);
  const openScheduleGame = useOpenScheduleGame();

  return (
    <>
      <GameList groupId={groupId} isCaptain={isCaptain} />
      {isCaptain && (
        <ScreenFooter>
          <Button
            label="Schedule game"
            icon="calendar-plus"
            onPress={() => openScheduleGame(group)}
          />
        </ScreenFooter>
      )}
    </>
  );
}
