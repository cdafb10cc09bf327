import { hasGameStarted, listActiveMemberships, listAttendeeIds } from '@toli/domain';
import { useForm, useWatch } from 'react-hook-form';
import {
  AppBar,
  Button,
  Screen,
  ScreenBody,
  ScreenFooter,
  useDiscardGuard,
} from '../../../components';
import { useNow } from '../../../utils/useNow';
import { CostFields } from '../../payments/components/CostFields';
import { SplitPreview } from '../../payments/components/SplitPreview';
import { gameResolver } from '../gameForm';
import { BookingFields } from './BookingFields';
import { SportChip } from './SportChip';

function getSubmitLabel(game, isInPast) {
  if (game) return 'Save changes';
  return isInPast ? 'Save past game' : 'Schedule and notify group';
}

/** The screen that schedules a game in `group`, or edits `game` if it is given. */
export function GameForm({ group, game, defaultValues, onSubmit }) {
  const { control, formState, handleSubmit } = useForm({ resolver: gameResolver, defaultValues });
  const startsAt = useWatch({ control, name: 'startsAt' });
  const isInPast = hasGameStarted({ startsAt }, useNow());
  const allowClose = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit((values) => {
    allowClose();
    onSubmit(values);
  });

  return (
    <Screen
      header={
        <AppBar title={game ? 'Edit game' : 'Schedule game'} subtitle={group.name} isModal>
          <SportChip control={control} />
        </AppBar>
      }
    >
      <ScreenBody>
        <BookingFields control={control} series={game?.series} />
        <CostFields control={control} groupId={group.id} game={game} />
      </ScreenBody>
      <ScreenFooter isPanel>
        <SplitPreview
          control={control}
          attendeeIds={game && listAttendeeIds(game)}
          playerCount={listActiveMemberships(group).length}
        />
        <Button
          label={getSubmitLabel(game, isInPast)}
          isLoading={formState.isSubmitSuccessful}
          onPress={submitForm}
        />
      </ScreenFooter>
    </Screen>
  );
}
