import { hasGameStarted, partitionGoingIds } from '@toli/domain';
import { Button } from '../../../components';
import { useNow } from '../../../utils/useNow';
import { RsvpBadge } from '../../games/components/RsvpBadge';
import { useGameQuery } from '../../games/useGame';
import { useRsvp } from '../../games/useRsvp';
import { NotificationRow } from './NotificationRow';

function formatGoingCount(game) {
  const goingCount = partitionGoingIds(game).goingIds.length;
  return game.playerCap ? `${goingCount} of ${game.playerCap} going` : `${goingCount} going`;
}

function GameReplyRow({ game, onAction, ...rowProps }) {
  const { status, canReply, isFull, setResponse } = useRsvp(game);

  function handleReply(response) {
    setResponse(response);
    onAction();
  }

  if (!canReply) return <NotificationRow {...rowProps} />;
  if (status !== 'unanswered') {
    return <NotificationRow {...rowProps} control={<RsvpBadge status={status} />} />;
  }
  return (
    <NotificationRow {...rowProps} caption={`${formatGoingCount(game)} · ${rowProps.caption}`}>
      <Button
        label={isFull ? 'Join waitlist' : 'Going'}
        icon={isFull ? undefined : 'check'}
        isSmall
        isFlexible
        onPress={() => handleReply('going')}
      />
      <Button
        label="Can’t make it"
        variant="secondary"
        isSmall
        isFlexible
        onPress={() => handleReply('not_going')}
      />
    </NotificationRow>
  );
}

/** A notification about a game, with reply buttons while the game awaits the user's reply. */
export function ReplyRow({ isRepeated, onAction, ...rowProps }) {
  const { startsAt, subject } = rowProps.notification;
  const isUpcoming = !hasGameStarted({ startsAt }, useNow());
  const { game } = useGameQuery(isUpcoming && !isRepeated ? subject.gameId : undefined);
  if (!game) return <NotificationRow {...rowProps} />;
  return <GameReplyRow game={game} onAction={onAction} {...rowProps} />;
}
