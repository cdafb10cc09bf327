import { useState } from 'react';
import { useSelector } from 'react-redux';
import { PendingScreen } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { useEnqueueWrite } from '../../../sync/enqueueWrite';
import { useNow } from '../../../utils/useNow';
import { selectUser } from '../../auth/authSlice';
import { GroupUnavailableScreen } from '../../groups/components/GroupPendingScreen';
import { useGroupQuery } from '../../groups/useGroup';
import { useRoster } from '../../groups/useRoster';
import { GameForm } from '../components/GameForm';
import { buildNewGameValues, convertGameValues } from '../gameForm';
import { useGroupGamesQuery } from '../useGames';

export function ScheduleGameScreen({ navigation, route }) {
  const { groupId, isBonus } = route.params;
  const { generateId } = useServices();
  const user = useSelector(selectUser);
  const enqueueWrite = useEnqueueWrite();
  const now = useNow();
  const groupQuery = useGroupQuery(groupId);
  const { upcomingGames, pastGames, hasData, error } = useGroupGamesQuery(groupId);
  const { group } = groupQuery;
  const { isCaptain } = useRoster(groupId);

  // The form waits once for the earlier games or for an error. A later load must not unmount it.
  const [isFormReady, setIsFormReady] = useState(false);
  if (!isFormReady && (hasData || error)) setIsFormReady(true);

  if (!group || !isFormReady) {
    return (
      <PendingScreen
        title="Schedule game"
        errorTitle="Couldn’t load this group"
        query={groupQuery}
      />
    );
  }
  if (!isCaptain) {
    return (
      <GroupUnavailableScreen title="Captains only" message="Ask a captain to schedule the game." />
    );
  }

  function handleSubmit(values) {
    const gameId = generateId();
    enqueueWrite('createGame', {
      gameId,
      groupId,
      startsAt: values.startsAt,
      groupName: group.name,
      createdBy: user.id,
      // A deep link's parameter is a string, which does not unlock the bonus game.
      fields: {
        ...convertGameValues(values),
        isRepeating: values.isRepeating,
        isBonus: isBonus === true,
      },
    });
    navigation.replace('GameDetail', { gameId });
  }

  return (
    <GameForm
      group={group}
      defaultValues={buildNewGameValues(upcomingGames.at(-1) ?? pastGames[0], group, now)}
      onSubmit={handleSubmit}
    />
  );
}
