import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../theme';

/** One line of Chips that scrolls sideways, through its parent's padding: the token `inset`. */
export function ChipRow({ inset = 'lg', children }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.scroller, { marginHorizontal: -spacing[inset] }]}
      contentContainerStyle={[styles.chips, { paddingHorizontal: spacing[inset] }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  chips: { flexGrow: 1, gap: spacing.sm },
});
