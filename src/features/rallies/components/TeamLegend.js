import { getTeamName, TEAMS } from '@toli/domain';
import { LegendItem, Row } from '../../../components';
import { teamTones } from '../../../theme';

export function TeamLegend({ match }) {
  return (
    <Row gap="lg" justify="center">
      {TEAMS.map((team) => (
        <LegendItem key={team} color={teamTones[team].fill} label={getTeamName(match, team)} />
      ))}
    </Row>
  );
}
