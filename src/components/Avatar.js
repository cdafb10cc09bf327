import { getInitials } from '@toli/domain';
import { avatarPalette, createStyles, radius, useTheme } from '../theme';
import { Column, Row } from './Stack';
import { Text } from './Text';

const STACK_OVERLAP = 6;

function getPaletteColor(name) {
  const hash = [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return avatarPalette[hash % avatarPalette.length];
}

function getAvatarColors(player, isInverse, colors) {
  if (isInverse) return { fill: colors.inverse, content: 'onInverse' };
  if (player.isGuest) return { fill: colors.transparent, content: 'textSubtle' };
  return {
    fill: player.isCurrentUser ? colors.primary : getPaletteColor(player.name),
    content: 'onAvatar',
  };
}

/** `player` is `{ name, isGuest, isCurrentUser }`, as useRoster returns it. */
export function Avatar({ player, size = 36, initialCount = 2, isInverse, style }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { fill, content } = getAvatarColors(player, isInverse, colors);
  const fontSize = Math.max(Math.round(size * 0.36), 11);

  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: fill },
        player.isGuest && !isInverse && styles.guest,
        style,
      ]}
    >
      <Text
        color={content}
        weight={600}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.4 }}
      >
        {getInitials(player.name, initialCount)}
      </Text>
    </Column>
  );
}

/** The first `maxCount` of `players`, overlapped. `ringColor` is the token of the surface behind. */
export function AvatarStack({
  players,
  maxCount = 4,
  size = 30,
  ringColor = 'surface',
  isInverse,
}) {
  const { colors } = useTheme();
  return (
    <Row gap="none">
      {players.slice(0, maxCount).map((player, index) => (
        <Avatar
          key={index}
          player={{ ...player, isGuest: false }}
          size={size}
          initialCount={1}
          isInverse={isInverse}
          style={{
            borderWidth: 2,
            borderColor: colors[ringColor],
            marginLeft: index === 0 ? 0 : -STACK_OVERLAP,
          }}
        />
      ))}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  circle: { borderRadius: radius.pill },
  guest: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.borderStrong },
}));
