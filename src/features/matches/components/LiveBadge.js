import { Badge } from '../../../components';

export function LiveBadge({ icon = 'access-point' }) {
  return <Badge label="LIVE" icon={icon} tone="danger" />;
}
