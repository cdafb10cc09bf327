import { useNavigation } from '@react-navigation/native';
import { Badge, Column, Icon, Text, Touchable } from '../../../components';
import { createStyles, radius, spacing } from '../../../theme';

// The slot's height is fixed, so its text grows less than other text.
const MAX_FONT_SCALE = 1.2;

/** Toli's own promotion, which fills the AdBanner slot. */
export function HouseBanner() {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label="Ad: see the plan without ads"
      style={styles.banner}
      onPress={() => navigation.navigate('Plans', { plan: 'captain' })}
    >
      <Badge label="Ad" tone="primary" />
      <Column isFlexible>
        <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          Play as often as you like
        </Text>
        <Text
          variant="caption"
          color="textSubtle"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          Toli Captain: no game limit, no ads
        </Text>
      </Column>
      <Icon name="chevron-right" color="textSubtle" />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  banner: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.surface,
  },
}));
