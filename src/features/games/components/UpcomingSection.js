import { isGameOpen } from '@toli/domain';
import { StyleSheet } from 'react-native';
import { Column, IconTile, ListCard, ListRow, SectionHeader } from '../../../components';
import { spacing } from '../../../theme';
import { GroupGameRow } from './GroupGameRow';
import { PausedSeriesRow } from './PausedSeriesRow';

/** The part of the Games tab above its past games. */
export function UpcomingSection({ upcomingGames, pastGames }) {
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
        {isSeriesBlocked && <PausedSeriesRow groupId={latestSeriesGame.groupId} />}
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

const styles = StyleSheet.create({
  upcoming: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  results: { marginTop: spacing.xs },
});
