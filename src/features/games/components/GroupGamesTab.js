import { isGameOpen } from '@toli/domain';
import { StyleSheet } from 'react-native';
import {
  Button,
  Column,
  EmptyState,
  ErrorState,
  IconTile,
  ListCard,
  ListRow,
  ScreenBody,
  ScreenFooter,
  ScreenList,
  ScreenSkeleton,
  SectionHeader,
  Skeleton,
  SkeletonRows,
} from '../../../components';
import { spacing } from '../../../theme';
import { useGroup } from '../../groups/useGroup';
import { useRoster } from '../../groups/useRoster';
import { useGroupGamesQuery } from '../useGames';
import { useOpenScheduleGame } from '../useOpenScheduleGame';
import { GroupGameRow } from './GroupGameRow';
import { PastGameCard } from './PastGameCard';

function UpcomingSection({ upcomingGames, pastGames }) {
  const nextGame = upcomingGames.find(isGameOpen);
  const latestSeriesGame = [...upcomingGames, ...pastGames].find((game) => game.series);
  const isSeriesBlocked = !nextGame && latestSeriesGame?.series.isBlocked;

  return (
    <Column gap="sm" style={styles.upcoming}>
      <SectionHeader title="Upcoming" />
      <ListCard>
        {upcomingGames.map((game) => (
          <GroupGameRow key={game.id} game={game} isNext={game === nextGame} />
        ))}
        {isSeriesBlocked && (
          <ListRow
            leading={<IconTile icon="pause" tone="warning" />}
            title="The weekly game is paused"
            caption="It resumes once the owner’s plan has room."
            minHeight={68}
          />
        )}
        {!nextGame && !isSeriesBlocked && (
          <ListRow
            leading={<IconTile icon="calendar-blank-outline" />}
            title="Nothing scheduled"
            caption="The next game shows here."
            minHeight={68}
          />
        )}
      </ListCard>
      {pastGames.length > 0 && <SectionHeader title="Results" style={styles.results} />}
    </Column>
  );
}

/** The body and footer of a group's Games tab. */
export function GroupGamesTab({ groupId }) {
  const group = useGroup(groupId);
  const { isCaptain } = useRoster(groupId);
  const openScheduleGame = useOpenScheduleGame();
  const query = useGroupGamesQuery(groupId);
  const { upcomingGames, pastGames } = query;

  if (!query.hasData && !query.error) return <ScreenSkeleton />;
  // A captain can schedule offline, so the error does not replace their footer.
  if (!query.hasData && !isCaptain) {
    return (
      <ErrorState title="Couldn’t load the games" error={query.error} onRetry={query.refetch} />
    );
  }

  return (
    <>
      {upcomingGames.length + pastGames.length === 0 ? (
        <ScreenBody onRefresh={query.refetch}>
          <EmptyState
            icon="calendar-plus"
            title={query.hasData ? 'No games yet' : 'Couldn’t load the games'}
            message={
              isCaptain
                ? 'Set a game up once and let it repeat. Toli asks who’s in every week.'
                : 'You’ll hear as soon as a captain schedules one.'
            }
          />
        </ScreenBody>
      ) : (
        <ScreenList
          data={pastGames}
          keyExtractor={(game) => game.id}
          renderItem={({ item: game }) => <PastGameCard game={game} />}
          ListHeaderComponent={
            <UpcomingSection upcomingGames={upcomingGames} pastGames={pastGames} />
          }
          ListFooterComponent={
            query.isLoadingPage ? (
              <Skeleton>
                <SkeletonRows rowCount={1} />
              </Skeleton>
            ) : null
          }
          onEndReached={query.fetchNextPage}
          onRefresh={query.refetch}
        />
      )}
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

const styles = StyleSheet.create({
  upcoming: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  results: { marginTop: spacing.xs },
});
