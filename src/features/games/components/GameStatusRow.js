import { Button, IconTile, ListCard, ListRow } from '../../../components';
import { useRoster } from '../../groups/useRoster';
import { useFinishGame } from '../useFinishGame';
import { useRsvp } from '../useRsvp';
import { RsvpBadge } from './RsvpBadge';
import { RsvpButtons } from './RsvpButtons';

function StatusCard({ icon, tone, ...rowProps }) {
  return (
    <ListCard>
      <ListRow leading={<IconTile icon={icon} tone={tone} />} minHeight={66} {...rowProps} />
    </ListCard>
  );
}

/** The user's reply buttons, or what has replaced them since replies closed. */
export function GameStatusRow({ game }) {
  const { viewer, isCaptain } = useRoster(game.groupId);
  const rsvp = useRsvp(game);
  const finishGame = useFinishGame(game);

  if (game.status === 'cancelled') {
    return (
      <StatusCard
        icon="calendar-remove"
        tone="danger"
        title="This game is cancelled"
        caption={game.series ? 'The weekly game carries on.' : 'Nothing is owed for it.'}
      />
    );
  }
  if (game.matches.length > 0) return null;
  if (game.status === 'completed') {
    return <StatusCard icon="flag-checkered" title="Finished" caption="No scores were recorded." />;
  }
  if (rsvp.canReply) return <RsvpButtons rsvp={rsvp} />;
  if (isCaptain) {
    return (
      <StatusCard
        icon="flag-checkered"
        title="Not scoring?"
        caption="Wrap it up here"
        control={<Button label="Finish game" variant="secondary" isSmall onPress={finishGame} />}
      />
    );
  }
  if (!viewer) return null;
  return (
    <StatusCard
      icon="lock-outline"
      title="Replies are closed"
      caption="A captain marks who came."
      trailing={<RsvpBadge status={rsvp.status} isPresent={rsvp.isPresent} />}
    />
  );
}
