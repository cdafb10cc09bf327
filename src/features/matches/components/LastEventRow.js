import { StyleSheet } from 'react-native';
import { Column, Row, Text } from '../../../components';
import { spacing } from '../../../theme';
import { UndoButton } from './UndoButton';

/** The first row of a Keypad: what was just recorded, and Undo. */
export function LastEventRow({ title, caption, session }) {
  return (
    <Row style={styles.row}>
      <Column isFlexible aria-live="polite">
        <Text variant="bodyStrong" numberOfLines={1}>
          {title}
        </Text>
        {Boolean(caption) && (
          <Text variant="caption" color="textSubtle" numberOfLines={1}>
            {caption}
          </Text>
        )}
      </Column>
      <UndoButton session={session} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingLeft: spacing.sm } });
