import { View } from 'react-native';
import { createStyles, radius, sizes, spacing } from '../theme';
import { Touchable } from './Touchable';

/** A bordered surface, which is pressable if it has `onPress`. `gap` is a spacing token. */
export function Card({ gap = 'none', style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, { gap: spacing[gap] }, style]} {...props} />;
}

const useStyles = createStyles((colors) => ({
  card: {
    paddingHorizontal: sizes.cardInset,
    paddingVertical: sizes.cardInset,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
}));
