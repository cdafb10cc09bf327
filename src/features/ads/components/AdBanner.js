import { View } from 'react-native';
import { useServices } from '../../../services/ServicesContext';
import { createStyles, spacing } from '../../../theme';
import { usePlan } from '../../plans/usePlan';

/** The banner slot under the header of a list screen. Renders nothing on a plan without ads. */
export function AdBanner() {
  const styles = useStyles();
  const { ads } = useServices();
  if (!usePlan().limits.hasAds) return null;
  return (
    <View style={styles.strip}>
      <View style={styles.slot}>{ads.showBanner()}</View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  strip: {
    alignItems: 'center',
    marginBottom: spacing.sm,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surfaceMuted,
  },
  // The standard size of a mobile banner.
  slot: { width: 320, height: 50 },
}));
