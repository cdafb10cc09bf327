import { countOnMat, getMat, getTeamName, TEAMS } from '@toli/domain';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Card, Column, Divider, Row, Text } from '../../../components';
import { teamTones, useTheme } from '../../../theme';
import { ComparisonBars } from '../../matches/components/ComparisonBars';
import { listPointSourceRows } from '../kabaddiLabels';

const FIGURE_PATH = 'M4 5a4 4 0 1 0 8 0a4 4 0 1 0 -8 0M1 23v-5a7 6.5 0 0 1 14 0v5z';

function formatRole(team, raidingTeam) {
  if (!raidingTeam) return 'resting';
  return team === raidingTeam ? 'raiding' : 'defending';
}

function PlayerFigure({ team, isOnMat }) {
  const { colors } = useTheme();
  const color = colors[isOnMat ? teamTones[team].fill : 'borderStrong'];
  return (
    <Svg width={16} height={24}>
      <Path
        d={FIGURE_PATH}
        fill={isOnMat ? color : 'none'}
        stroke={color}
        strokeWidth={1.25}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

function MatSide({ team, teamName, side, roleText }) {
  const onMatCount = countOnMat(side);
  const directionStyle = team === 'B' && styles.mirrored;
  return (
    <Column
      accessible
      role="group"
      aria-label={`${teamName} ${roleText}, ${onMatCount} on the mat`}
      gap="sm"
      isFlexible
    >
      <Row gap="xs" isWrapped style={directionStyle}>
        <Text variant="caption" weight={700} color={team === 'A' ? 'accentText' : 'textDefault'}>
          {onMatCount} on the mat
        </Text>
        <Text variant="caption" color="textSubtle">
          ·
        </Text>
        <Text variant="caption" color="textSubtle">
          {roleText}
        </Text>
      </Row>
      <Row gap="xs" isWrapped style={directionStyle}>
        {Array.from({ length: side.sideSize }, (_, index) => (
          <PlayerFigure key={index} team={team} isOnMat={index < onMatCount} />
        ))}
      </Row>
    </Column>
  );
}

/** The players that each side has on the mat, over the sources of their points. */
export function MatCard({ match, state, raidingTeam }) {
  const mat = getMat(state);
  return (
    <Card gap="md">
      <Row align="flex-start" gap="none">
        {TEAMS.map((team) => (
          <MatSide
            key={team}
            team={team}
            teamName={getTeamName(match, team)}
            side={mat[team]}
            roleText={formatRole(team, raidingTeam)}
          />
        ))}
      </Row>
      <Divider />
      <ComparisonBars match={match} rows={listPointSourceRows(state)} />
    </Card>
  );
}

const styles = StyleSheet.create({ mirrored: { flexDirection: 'row-reverse' } });
