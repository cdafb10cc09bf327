import { summarizeAttendance } from '@toli/domain';
import { Card, Column, Row, Text } from '../../../../components';
import { Headline } from '../Headline';
import { AttendanceChart } from './AttendanceChart';

export function AttendanceCard({ games }) {
  const { averageCount, fullGameCount, playerCap } = summarizeAttendance(games);
  const unitText = averageCount === 1 ? 'player a game' : 'players a game';

  return (
    <Card gap="sm">
      <Column>
        <Row justify="space-between">
          <Text role="heading" variant="label" color="textSubtle">
            Attendance
          </Text>
          {fullGameCount > 0 && (
            <Text variant="caption" color="textSubtle">
              Full house {fullGameCount === 1 ? 'once' : `${fullGameCount} times`}
            </Text>
          )}
        </Row>
        <Headline
          value={averageCount}
          caption={playerCap ? `${unitText}, cap ${playerCap}` : unitText}
        />
      </Column>
      <AttendanceChart games={games} />
    </Card>
  );
}
