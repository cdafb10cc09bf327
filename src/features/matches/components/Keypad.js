import { StyleSheet } from 'react-native';
import { ScreenFooter } from '../../../components';
import { spacing } from '../../../theme';

/** A scorer's bottom panel. It never scrolls. */
export function Keypad({ children }) {
  return (
    <ScreenFooter isPanel style={styles.keypad}>
      {children}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({ keypad: { paddingHorizontal: spacing.md } });
