import { Button, Row } from '../../../components';

function getGoingAppearance({ status, isFull }) {
  if (status === 'going') {
    return { label: 'You’re going', icon: 'check-circle', variant: 'success' };
  }
  if (status === 'waitlisted') {
    return { label: 'On the waitlist', icon: 'timer-sand', variant: 'warning' };
  }
  return {
    label: isFull ? 'Join waitlist' : 'Going',
    icon: isFull ? 'timer-sand' : 'check',
    variant: status === 'unanswered' ? 'inverse' : 'secondary',
  };
}

function getNotGoingAppearance({ status }) {
  if (status === 'not_going') return { icon: 'close-circle', variant: 'inverse' };
  return { variant: status === 'unanswered' ? 'outline' : 'secondary' };
}

/** `rsvp` is the result of useRsvp. The optional `onReplied` is called after either button. */
export function RsvpButtons({ rsvp, onReplied }) {
  function handleReply(response) {
    rsvp.setResponse(response);
    onReplied?.();
  }

  return (
    <Row align="stretch">
      <Button
        {...getGoingAppearance(rsvp)}
        aria-selected={rsvp.status === 'going' || rsvp.status === 'waitlisted'}
        isFlexible
        onPress={() => handleReply('going')}
      />
      <Button
        {...getNotGoingAppearance(rsvp)}
        label="Can’t make it"
        aria-selected={rsvp.status === 'not_going'}
        isFlexible
        onPress={() => handleReply('not_going')}
      />
    </Row>
  );
}
