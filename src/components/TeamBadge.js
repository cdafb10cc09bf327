import { getInitials } from '@toli/domain';
import { teamTones, useTheme } from '../theme';
import { Column } from './Stack';
import { Text } from './Text';

/** Text on a shield that is `size` wide. `tone` has the colour tokens `fill` and `content`. */
export function Shield({ tone: { fill, content }, size, fontSize, children, ...viewProps }) {
  const { colors } = useTheme();
  const shield = {
    width: size,
    height: size * 1.1,
    borderRadius: size / 5,
    borderBottomLeftRadius: size / 2,
    borderBottomRightRadius: size / 2,
    backgroundColor: colors[fill],
  };
  return (
    <Column align="center" justify="center" style={shield} {...viewProps}>
      <Text
        color={content}
        weight={800}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.3 }}
      >
        {children}
      </Text>
    </Column>
  );
}

/** A shield in the colour of `team` (`A` or `B`) with the initials of `name`. */
export function TeamBadge({ team, name, size = 22 }) {
  return (
    <Shield aria-hidden tone={teamTones[team]} size={size} fontSize={Math.max(size * 0.4, 11)}>
      {getInitials(name.replace(' and ', ' '), size < 40 ? 1 : 2)}
    </Shield>
  );
}
