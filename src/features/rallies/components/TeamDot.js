import { View } from 'react-native';
import { radius, teamTones, useTheme } from '../../../theme';

const DOT_SIZE = 9;

export function TeamDot({ team }) {
  const backgroundColor = useTheme().colors[teamTones[team].fill];
  return (
    <View
      style={{ width: DOT_SIZE, height: DOT_SIZE, borderRadius: radius.pill, backgroundColor }}
    />
  );
}
