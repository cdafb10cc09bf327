import { canWriteEvents } from '@toli/domain';
import moment from 'moment';
import { getErrorMessage } from '../../../api/errorMessages';
import {
  Avatar,
  Button,
  ConfirmSheet,
  ListRow,
  ScreenFooter,
  useErrorToast,
  useSheet,
} from '../../../components';
import { useNow } from '../../../utils/useNow';
import { useTakeOverScoringMutation } from '../matchesApi';

const CLOCK_INTERVAL_MS = 5000;

function formatLastUpdate(events, now) {
  if (events.length === 0) return 'Waiting for play to start';
  // The scorer's clock can be ahead of this phone's.
  const updatedAt = moment.min(moment(events.at(-1).occurredAt), moment(now));
  return `Updated ${updatedAt.from(now)}`;
}

function TakeOverButton({ session: { match, writer }, scorer }) {
  const { openSheet } = useSheet();
  const showErrorToast = useErrorToast();
  const [takeOverScoring, { isLoading }] = useTakeOverScoringMutation();

  async function handleConfirm() {
    const { error } = await takeOverScoring({
      matchId: match.id,
      installationId: writer.installationId,
    });
    if (error) showErrorToast(getErrorMessage(error));
  }

  function confirmTakeover() {
    const phoneName = scorer.isCurrentUser ? 'Your other phone' : `${scorer.shortName}’s phone`;
    openSheet(
      <ConfirmSheet
        title="Take over scoring?"
        message={`${phoneName} becomes view only. Anything it hasn’t sent yet won’t count, so check the score before you carry on.`}
        confirmLabel="Take over scoring"
        onConfirm={handleConfirm}
      />,
    );
  }

  return (
    <Button label="Take over" variant="outline" isLoading={isLoading} onPress={confirmTakeover} />
  );
}

/** Replaces the keypad of a live match on every phone but the scorer's. */
export function ScorerStatusBar({ session }) {
  const { match, events, roster, writer } = session;
  const now = useNow(CLOCK_INTERVAL_MS);
  const scorer = roster.getPlayer(match.scorerId);
  const avatar = <Avatar player={scorer} size={44} />;

  // The lock holder gets the keypad once this phone has the whole log.
  if (canWriteEvents(match, writer)) {
    return (
      <ScreenFooter isPanel>
        <ListRow leading={avatar} title="You’re scoring" caption="Waiting for the latest score" />
      </ScreenFooter>
    );
  }

  return (
    <ScreenFooter isPanel>
      <ListRow
        leading={avatar}
        title={
          scorer.isCurrentUser
            ? 'You’re scoring on another phone'
            : `${scorer.shortName} is scoring`
        }
        caption={formatLastUpdate(events, now)}
        control={roster.isCaptain && <TakeOverButton session={session} scorer={scorer} />}
      />
    </ScreenFooter>
  );
}
