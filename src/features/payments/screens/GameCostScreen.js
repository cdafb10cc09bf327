import { yupResolver } from '@hookform/resolvers/yup';
import { listAttendeeIds } from '@toli/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import {
  AppBar,
  Button,
  PendingScreen,
  Screen,
  ScreenBody,
  ScreenFooter,
  Text,
  useDiscardGuard,
} from '../../../components';
import { formatDay } from '../../../utils/dates';
import { pickGameChanges } from '../../games/gameChanges';
import { useGameQuery } from '../../games/useGame';
import { useGameWrite } from '../../games/useGameWrite';
import { GroupUnavailableScreen } from '../../groups/components/GroupPendingScreen';
import { useRoster } from '../../groups/useRoster';
import { CostFields } from '../components/CostFields';
import { SplitPreview } from '../components/SplitPreview';
import { buildCostDefaults, convertCostValues, costFieldSchemas } from '../costForm';

const TITLE = 'Cost and sponsors';

const resolver = yupResolver(object(costFieldSchemas));

function CostForm({ game, group, playerCount, onSaved }) {
  const enqueueGameWrite = useGameWrite(game);
  const [defaultValues] = useState(() => buildCostDefaults(game, group));
  const { control, formState, handleSubmit } = useForm({ resolver, defaultValues });
  const allowClose = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit((values) => {
    const changes = pickGameChanges(convertCostValues(defaultValues), convertCostValues(values));
    if (Object.keys(changes).length > 0) enqueueGameWrite('updateGame', { changes });
    allowClose();
    onSaved();
  });

  return (
    <>
      <ScreenBody>
        <CostFields
          control={control}
          groupId={group.id}
          game={game}
          autoFocus={!game.totalCostPaise}
        />
        <Text variant="caption" color="textSubtle">
          Unpaid shares follow any change. Anyone who has paid keeps their amount until you settle
          the difference.
        </Text>
      </ScreenBody>
      <ScreenFooter isPanel>
        <SplitPreview
          control={control}
          attendeeIds={listAttendeeIds(game)}
          playerCount={game.playerCap ?? playerCount}
        />
        <Button label="Save cost" isLoading={formState.isSubmitSuccessful} onPress={submitForm} />
      </ScreenFooter>
    </>
  );
}

export function GameCostScreen({ navigation, route }) {
  const query = useGameQuery(route.params.gameId);
  const { game, group } = query;
  const { isCaptain, players } = useRoster(game?.groupId);

  if (!game) {
    return <PendingScreen title={TITLE} errorTitle="Couldn’t load this game" query={query} />;
  }
  if (!isCaptain) {
    return (
      <GroupUnavailableScreen title="Captains only" message="Ask a captain to change the cost." />
    );
  }

  return (
    <Screen
      header={
        <AppBar title={TITLE} subtitle={`${group.name} · ${formatDay(game.startsAt)}`} isModal />
      }
    >
      <CostForm
        game={game}
        group={group}
        playerCount={players.length}
        onSaved={navigation.goBack}
      />
    </Screen>
  );
}
