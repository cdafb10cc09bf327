import { View } from 'react-native';
import { createStyles, radius } from '../../../theme';

/** `style` positions the dot over its parent. */
export function UnreadDot({ style }) {
  const styles = useStyles();
  return <View style={[styles.dot, style]} />;
}

const useStyles = createStyles((colors) => ({
  dot: {
    position: 'absolute',
    width: 13,
    height: 13,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.danger,
  },
}));
