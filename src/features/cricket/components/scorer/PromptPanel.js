import { ScrollView, StyleSheet } from 'react-native';
import { Column, Row, Text } from '../../../../components';
import { spacing } from '../../../../theme';
import { Keypad } from '../../../matches/components/Keypad';
import { UndoButton } from '../../../matches/components/UndoButton';
import { ExtraRunsRow, findOpenExtra } from './ExtraRunsRow';

/**
 * Replaces the keypad while play waits for a player. It is part of the screen and not a sheet, so
 * it cannot be dismissed and it returns after a restart.
 */
export function PromptPanel({ session, title, caption, children }) {
  const openExtra = findOpenExtra(session);
  return (
    <Keypad style={styles.panel}>
      <Row style={styles.section}>
        <Column isFlexible aria-live="polite">
          <Text role="heading" variant="title" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="textSubtle" numberOfLines={2}>
            {caption}
          </Text>
        </Column>
        <UndoButton session={session} />
      </Row>
      <ScrollView contentContainerStyle={[styles.section, styles.content]}>
        {openExtra && <ExtraRunsRow session={session} entry={openExtra} />}
        {children}
      </ScrollView>
    </Keypad>
  );
}

const styles = StyleSheet.create({
  panel: { height: '71%', paddingTop: spacing.lg, paddingHorizontal: 0 },
  section: { paddingHorizontal: spacing.lg },
  content: { gap: spacing.md },
});
