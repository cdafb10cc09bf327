import { Badge } from '../../../components';
import { getDueState } from '../dueLists';
import { PENDING_APPEARANCE, STATE_APPEARANCES } from '../dueText';

export function DueBadge({ due }) {
  return <Badge {...(due.isPending ? PENDING_APPEARANCE : STATE_APPEARANCES[getDueState(due)])} />;
}
