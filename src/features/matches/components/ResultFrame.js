import {
  AppBar,
  Button,
  ConfirmSheet,
  FieldError,
  LinkButton,
  Screen,
  ScreenBody,
  ScreenFooter,
  useDiscardGuard,
  useSheet,
} from '../../../components';
import { formatDay } from '../../../utils/dates';
import { PlayerOfMatchField } from '../../cards/components/PlayerOfMatchField';

/** The frame of every sport's form for a result that is entered after the match. */
export function ResultFrame({ setup, submitLabel, error, isDirty = false, onSubmit, children }) {
  const { game, group, isCreated, openTeamPicker } = setup;
  const { openSheet } = useSheet();
  useDiscardGuard(isDirty && !isCreated);

  function confirmTeamChange() {
    openSheet(
      <ConfirmSheet
        title="Change the teams?"
        message="Moving a player clears the result you’ve entered. Renaming a team keeps it."
        confirmLabel="Change teams"
        cancelLabel="Keep editing"
        onConfirm={openTeamPicker}
      />,
    );
  }

  return (
    <Screen
      header={
        <AppBar title="Enter result" subtitle={`${group.name} · ${formatDay(game.startsAt)}`}>
          <LinkButton
            label="Teams"
            icon="shuffle-variant"
            onPress={isDirty ? confirmTeamChange : openTeamPicker}
          />
        </AppBar>
      }
    >
      <ScreenBody>
        {children}
        <PlayerOfMatchField
          lineup={setup.lineup}
          roster={setup.roster}
          player={setup.playerOfMatch}
          onChange={setup.setPlayerOfMatch}
        />
      </ScreenBody>
      <ScreenFooter>
        <FieldError message={error} />
        <Button label={submitLabel} onPress={onSubmit} />
      </ScreenFooter>
    </Screen>
  );
}
