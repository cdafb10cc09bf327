import { Animated, StyleSheet } from 'react-native';
import { Column, CourtIllustration, Icon, Row, Text, useTiming } from '../../../components';
import { createStyles, radius, spacing, sportIcons, ThemeProvider } from '../../../theme';

const FADE_DURATION_MS = 200;

function HeroBackground({ isPrimary }) {
  const styles = useStyles();
  const opacity = useTiming(Number(isPrimary), FADE_DURATION_MS);

  return (
    <>
      <Column style={[StyleSheet.absoluteFill, styles.surface]} />
      <Animated.View style={[StyleSheet.absoluteFill, styles.primary, { opacity }]} />
    </>
  );
}

/** Home's large card: yellow with `isPrimary`, and otherwise the dark surface in both themes. */
export function HeroCard({ sport, isPrimary = false, children }) {
  const styles = useStyles();
  return (
    <Column gap="md" style={styles.card}>
      <ThemeProvider scheme="dark">
        <HeroBackground isPrimary={isPrimary} />
      </ThemeProvider>
      <ThemeProvider scheme={isPrimary ? 'light' : 'dark'}>
        <CourtIllustration
          sport={sport}
          width={230}
          color="accentText"
          strokeWidth={1.2}
          rotationDeg={-32}
          opacity={0.3}
          style={styles.court}
        />
        {children}
      </ThemeProvider>
    </Column>
  );
}

export function HeroHeading({ sport, overline, title }) {
  return (
    <Column gap="sm">
      <Row gap="xs">
        <Icon name={sportIcons[sport]} size={16} color="accentText" />
        <Text variant="overline" color="accentText">
          {overline}
        </Text>
      </Row>
      <Text variant="display">{title}</Text>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    padding: spacing.lg,
    paddingTop: spacing.xl,
    borderRadius: radius.xl,
    overflow: 'hidden',
  },
  surface: {
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  primary: { backgroundColor: colors.primary },
  court: { position: 'absolute', top: spacing.sm, left: 208 },
}));
