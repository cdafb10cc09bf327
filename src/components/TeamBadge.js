import { teamTones, useTheme } from '../theme';
import { getInitials } from '../utils/names';
import { Column } from './Stack';
import { Text } from './Text';

/** A shield in the colour of `team` (`A` or `B`) with the initials of `name`. */
export function TeamBadge({ team, name, size = 22 }) {
  const { colors } = useTheme();
  const { fill, content } = teamTones[team];
  const fontSize = Math.max(size * 0.4, 11);
  const shield = {
    width: size,
    height: size * 1.1,
    borderRadius: size / 5,
    borderBottomLeftRadius: size / 2,
    borderBottomRightRadius: size / 2,
    backgroundColor: colors[fill],
  };
  return (
    <Column aria-hidden align="center" justify="center" style={shield}>
      <Text
        color={content}
        weight={800}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.3 }}
      >
        {getInitials(name.replace(' and ', ' '), size < 40 ? 1 : 2)}
      </Text>
    </Column>
  );
}
