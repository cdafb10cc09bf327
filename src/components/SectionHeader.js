import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { Row } from './Stack';
import { Text } from './Text';

/** `note` is supporting text at the end of the row; `action` is a LinkButton there. */
export function SectionHeader({ title, note, action, style }) {
  return (
    <Row style={[action ? styles.headerWithAction : styles.header, style]}>
      <Text role="heading" variant="subtitle" style={styles.title}>
        {title}
      </Text>
      {Boolean(note) && (
        <Text variant="caption" color="textSubtle" align="right" style={styles.note}>
          {note}
        </Text>
      )}
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 24 },
  // Offsets the action's 44-point target, so that both forms occupy the same height.
  headerWithAction: { marginVertical: -(spacing.sm + spacing.xxs) },
  title: { flex: 1 },
  note: { maxWidth: '65%' },
});
