import { Badge } from '../../../components';

export function EnteredLaterBadge({ match, style }) {
  if (match.enteredLive || match.status === 'live') return null;
  return <Badge label="Entered after the game" style={style} />;
}
