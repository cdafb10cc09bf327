import { StyleSheet } from 'react-native';
import { ScreenFooter } from '../../../components';
import { spacing } from '../../../theme';

/** A scorer's bottom panel. It never scrolls. */
export function Keypad({ style, children }) {
  return (
    <ScreenFooter isPanel style={[styles.keypad, style]}>
      {children}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({ keypad: { paddingHorizontal: spacing.md } });
