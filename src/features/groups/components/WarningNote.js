import { Icon, Row, Text } from '../../../components';
import { createStyles, radius, spacing } from '../../../theme';

export function WarningNote({ icon, message }) {
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.note}>
      <Icon name={icon} color="warning" />
      <Text role="alert" color="warning" weight={500} style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  note: { padding: spacing.md, borderRadius: radius.md, backgroundColor: colors.warningSubtle },
  message: { flex: 1 },
}));
