import { Badge } from '../../../components';
import { RSVP_LABELS } from '../gameText';

const APPEARANCES = {
  going: { icon: 'check', tone: 'success' },
  waitlisted: { icon: 'timer-sand', tone: 'warning' },
};

export function RsvpBadge({ status, isPresent }) {
  if (isPresent) return <Badge label="Present" {...APPEARANCES.going} />;
  return <Badge label={RSVP_LABELS[status]} {...APPEARANCES[status]} />;
}
