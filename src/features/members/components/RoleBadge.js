import { Badge } from '../../../components';

const BADGES_BY_ROLE = {
  captain: { label: 'Captain', tone: 'primary' },
  member: { label: 'Member' },
  guest: { label: 'Guest' },
};

export function RoleBadge({ role }) {
  return <Badge {...BADGES_BY_ROLE[role]} />;
}
