import { AppBar, Button, EmptyState, Screen, ScreenBody, ScreenFooter } from '../../../components';

/** The team picker of a game without attendees. */
export function EmptyLineup({ sport, hasLastLineup, onAddPlayers, onRestore }) {
  return (
    <Screen header={<AppBar title="Pick teams" />}>
      <ScreenBody>
        <EmptyState
          sport={sport}
          title="Who’s playing?"
          message="Nobody is down for this game yet. Tick the players who are here and Toli splits them into two sides."
        />
      </ScreenBody>
      <ScreenFooter>
        {hasLastLineup && (
          <Button
            label="Same teams as last time"
            icon="history"
            variant="secondary"
            onPress={onRestore}
          />
        )}
        <Button label="Add players" icon="account-plus-outline" onPress={onAddPlayers} />
      </ScreenFooter>
    </Screen>
  );
}
