import { StyleSheet } from 'react-native';
import { Card, Row, TeamBadge, Text } from '../../../components';
import { spacing } from '../../../theme';

/** One team's half of a final score. `children` are the controls that set it. */
export function ScoreTile({ team, teamName, children }) {
  return (
    <Card gap="sm" style={styles.tile}>
      <Row justify="center">
        <TeamBadge team={team} name={teamName} />
        <Text variant="subtitle" numberOfLines={1} style={styles.name}>
          {teamName}
        </Text>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, paddingHorizontal: spacing.sm },
  name: { flexShrink: 1 },
});
