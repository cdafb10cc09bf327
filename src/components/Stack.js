import { View } from 'react-native';
import { spacing } from '../theme';

/** `gap` is a spacing token. `isFlexible` fills the parent's remaining space. */
export function Column({ gap = 'none', align, justify, isFlexible, style, ...viewProps }) {
  const layout = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, isFlexible && { flex: 1 }, style]} {...viewProps} />;
}

export function Row({ gap = 'sm', align = 'center', isWrapped, style, ...columnProps }) {
  const layout = { flexDirection: 'row', flexWrap: isWrapped ? 'wrap' : 'nowrap' };
  return <Column gap={gap} align={align} style={[layout, style]} {...columnProps} />;
}
