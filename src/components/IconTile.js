import { radius, tones, useTheme } from '../theme';
import { Icon } from './Icon';
import { Column } from './Stack';

export function IconTile({ icon, tone = 'neutral', size = 40 }) {
  const { colors } = useTheme();
  const { fill, content } = tones[tone];
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: radius.sm, backgroundColor: colors[fill] }}
    >
      <Icon name={icon} size={22} color={tone === 'neutral' ? 'textDefault' : content} />
    </Column>
  );
}
