import { useState } from 'react';
import { PendingScreen } from '../../../components';
import { GroupUnavailableScreen } from '../../groups/components/GroupPendingScreen';
import { useRoster } from '../../groups/useRoster';
import { GameForm } from '../components/GameForm';
import { pickGameChanges } from '../gameChanges';
import { buildGameValues, convertGameValues } from '../gameForm';
import { useGameQuery } from '../useGame';
import { useGameWrite } from '../useGameWrite';

function EditGameForm({ game, group, onSaved }) {
  const enqueueGameWrite = useGameWrite(game);
  // Changes are measured against the game as it was opened, so that another captain's edit stays.
  const [initialGame] = useState(game);

  function handleSubmit(values) {
    const changes = pickGameChanges(initialGame, convertGameValues(values));
    const wasRepeating = Boolean(initialGame.series);
    if (Object.keys(changes).length > 0) enqueueGameWrite('updateGame', { changes });
    if (values.isRepeating && (!wasRepeating || values.shouldUpdateSeries)) {
      enqueueGameWrite('repeatGame');
    }
    if (wasRepeating && !values.isRepeating) enqueueGameWrite('stopRepeating');
    onSaved();
  }

  return (
    <GameForm
      group={group}
      game={game}
      defaultValues={buildGameValues(initialGame, group)}
      onSubmit={handleSubmit}
    />
  );
}

export function EditGameScreen({ navigation, route }) {
  const query = useGameQuery(route.params.gameId);
  const { isCaptain } = useRoster(query.group?.id);

  if (!query.game) {
    return <PendingScreen title="Edit game" errorTitle="Couldn’t load this game" query={query} />;
  }
  if (!isCaptain) {
    return (
      <GroupUnavailableScreen title="Captains only" message="Ask a captain to edit the game." />
    );
  }
  return <EditGameForm game={query.game} group={query.group} onSaved={() => navigation.goBack()} />;
}
