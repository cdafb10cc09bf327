import { StyleSheet } from 'react-native';
import { Badge, Column, Row, TeamBadge, Text } from '../../../components';
import { spacing } from '../../../theme';

export function OptionalHeader({ title }) {
  return (
    <Row justify="space-between" style={styles.header}>
      <Text role="heading" variant="subtitle">
        {title}
      </Text>
      <Badge label="Optional" />
    </Row>
  );
}

/** One team's rows under an OptionalHeader. */
export function TeamSection({ team, teamName, title = teamName, children }) {
  return (
    <Column gap="sm">
      <Row>
        <TeamBadge team={team} name={teamName} size={20} />
        <Text variant="caption" color="textSubtle" weight={600} style={styles.title}>
          {title}
        </Text>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ header: { marginTop: spacing.sm }, title: { flex: 1 } });
