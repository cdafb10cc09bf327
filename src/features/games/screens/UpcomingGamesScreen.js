import moment from 'moment';
import { StyleSheet } from 'react-native';
import {
  AppBar,
  EmptyState,
  ListCardItem,
  Screen,
  ScreenList,
  SectionHeader,
} from '../../../components';
import { spacing } from '../../../theme';
import { useUserGroups } from '../../groups/useGroup';
import { useHomeQuery } from '../../home/useHomeQuery';
import { ComingUpRow } from '../components/ComingUpRow';
import { useGames } from '../useGames';

function formatMonth(game) {
  return game && moment(game.startsAt).format('MMMM YYYY');
}

export function UpcomingGamesScreen() {
  const query = useHomeQuery();
  const { upcomingGames } = useGames(useUserGroups().map((group) => group.id));

  function renderGame({ item: game, index }) {
    const isFirst = formatMonth(game) !== formatMonth(upcomingGames[index - 1]);
    const isLast = formatMonth(game) !== formatMonth(upcomingGames[index + 1]);
    return (
      <>
        {isFirst && <SectionHeader title={formatMonth(game)} style={styles.month} />}
        <ListCardItem isFirst={isFirst} isLast={isLast}>
          <ComingUpRow game={game} />
        </ListCardItem>
      </>
    );
  }

  return (
    <Screen header={<AppBar title="Coming up" />}>
      <ScreenList
        data={upcomingGames}
        keyExtractor={(game) => game.id}
        renderItem={renderGame}
        ListEmptyComponent={
          <EmptyState
            icon="calendar-blank-outline"
            title="Nothing coming up"
            message="Games from all your groups show here once they’re scheduled."
          />
        }
        onRefresh={query.refetch}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ month: { marginVertical: spacing.sm } });
