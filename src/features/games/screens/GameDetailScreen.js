import { AppBar, PendingScreen, Screen, ScreenBody } from '../../../components';
import { GamePosts } from '../../cards/components/GamePosts';
import { useRoster } from '../../groups/useRoster';
import { GameMatchList } from '../../matches/components/GameMatchList';
import { SplitCard } from '../../payments/components/SplitCard';
import { CaptainActions, MemberActions } from '../components/GameActions';
import { GameHeading } from '../components/GameHeading';
import { GameMenuButton } from '../components/GameMenuButton';
import { GameStatusRow } from '../components/GameStatusRow';
import { PlayersCard } from '../components/PlayersCard';
import { formatRepeat } from '../gameText';
import { useGameQuery } from '../useGame';

export function GameDetailScreen({ navigation, route }) {
  const query = useGameQuery(route.params.gameId);
  const { game, group } = query;
  const { isCaptain } = useRoster(group?.id);

  if (!game) return <PendingScreen errorTitle="Couldn’t load this game" query={query} />;

  return (
    <Screen
      header={
        <AppBar
          title={group.name}
          subtitle={game.series && formatRepeat(game.series.weekday)}
          isCompact
          onTitlePress={() =>
            navigation.navigate('GroupDetail', { groupId: group.id }, { pop: true })
          }
        >
          {isCaptain && <GameMenuButton game={game} group={group} />}
        </AppBar>
      }
    >
      <ScreenBody onRefresh={query.refetch}>
        <GameHeading game={game} />
        <GameStatusRow game={game} />
        {game.matches.length > 0 ? (
          <>
            <GameMatchList game={game} />
            <GamePosts game={game} />
            <SplitCard game={game} isCompact />
            <PlayersCard game={game} />
          </>
        ) : (
          <>
            <PlayersCard game={game} />
            <SplitCard game={game} />
          </>
        )}
      </ScreenBody>
      {isCaptain ? <CaptainActions game={game} /> : <MemberActions game={game} />}
    </Screen>
  );
}
