import { StyleSheet, View } from 'react-native';
import { Column, Icon, Text } from '../../../components';
import { radius, teamTones, tones, useTheme } from '../../../theme';

const CARD_FILLS = {
  green_card: 'deliveryFour',
  yellow_card: 'primary',
  red_card: 'deliveryWicket',
};
const GOAL_ICONS = { football: 'soccer', futsal: 'soccer', hockey: 'hockey-sticks' };

/** A card, or a disc in the colour of `team` with the sport's goal icon or with `points`. */
export function EntryMarker({ sport, kind, team, points, size = 24 }) {
  const { colors } = useTheme();
  const { fill, content } = points > 0 ? teamTones[team] : tones.neutral;

  if (CARD_FILLS[kind]) {
    const shape = { width: size * 0.6, height: size * 0.8, marginHorizontal: size * 0.2 };
    return <View style={[styles.card, shape, { backgroundColor: colors[CARD_FILLS[kind]] }]} />;
  }
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={[styles.disc, { width: size, height: size, backgroundColor: colors[fill] }]}
    >
      {GOAL_ICONS[sport] ? (
        <Icon name={GOAL_ICONS[sport]} size={size * 0.75} color={content} />
      ) : (
        <Text variant={size > 24 ? 'subtitle' : 'label'} color={content} weight={700}>
          {points}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: 3 },
  disc: { borderRadius: radius.pill },
});
