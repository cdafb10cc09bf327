import { useNavigation } from '@react-navigation/native';
import { Badge, BottomSheet, Button, DateTile, ListRow, useSheet } from '../../../components';
import { formatDay, formatDayAndTime } from '../../../utils/dates';
import { useRoster } from '../../groups/useRoster';
import { useRsvp } from '../useRsvp';
import { RsvpBadge } from './RsvpBadge';
import { RsvpButtons } from './RsvpButtons';
import { TurnoutRow } from './TurnoutRow';

function ReplySheet({ game }) {
  const { closeSheet } = useSheet();
  const rsvp = useRsvp(game);
  return (
    <BottomSheet
      title={formatDayAndTime(game.startsAt)}
      caption={game.venue}
      footer={rsvp.canReply && <RsvpButtons rsvp={rsvp} onReplied={closeSheet} />}
    >
      <TurnoutRow game={game} rsvp={rsvp} />
    </BottomSheet>
  );
}

/** A game with the user's reply, or a Reply button while it is unanswered. It opens the game. */
export function UpcomingGameRow({ game, title, caption, isHighlighted }) {
  const navigation = useNavigation();
  const { openSheet } = useSheet();
  const { viewer } = useRoster(game.groupId);
  const { status, isPresent, canReply } = useRsvp(game);
  const isReplyDue = canReply && status === 'unanswered' && !isPresent;
  const badge =
    game.status === 'cancelled' ? (
      <Badge label="Cancelled" tone="danger" />
    ) : (
      <RsvpBadge status={status} isPresent={isPresent} />
    );

  return (
    <ListRow
      leading={<DateTile time={game.startsAt} isHighlighted={isHighlighted} />}
      title={title}
      caption={caption}
      minHeight={68}
      trailing={viewer && !isReplyDue && badge}
      hasChevron={!viewer}
      control={
        isReplyDue && (
          <Button
            label="Reply"
            aria-label={`Reply for ${formatDay(game.startsAt)}`}
            variant="secondary"
            isSmall
            onPress={() => openSheet(<ReplySheet game={game} />)}
          />
        )
      }
      onPress={() => navigation.navigate('GameDetail', { gameId: game.id })}
    />
  );
}
