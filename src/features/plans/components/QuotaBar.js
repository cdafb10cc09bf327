import { View } from 'react-native';
import { Row } from '../../../components';
import { createStyles, radius } from '../../../theme';

/** One segment for each game in the monthly quota, and a dashed one for an unused bonus game. */
export function QuotaBar({ usage, limits }) {
  const styles = useStyles();
  return (
    <Row aria-hidden gap="xs">
      {Array.from({ length: limits.monthlyGameCount }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, index < usage.gamesCreated ? styles.used : styles.unused]}
        />
      ))}
      {limits.hasBonusGame && (
        <View style={[styles.segment, usage.bonusUsed ? styles.used : styles.unusedBonus]} />
      )}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  segment: { flex: 1, height: 10, borderRadius: radius.pill },
  used: { backgroundColor: colors.primary },
  unused: { backgroundColor: colors.borderStrong },
  unusedBonus: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.borderStrong },
}));
