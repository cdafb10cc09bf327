import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { getErrorMessage } from '../api/errorMessages';
import { spacing, useTheme } from '../theme';
import { Button } from './Button';
import { CourtMarkings } from './CourtIllustration';
import { EmptyState } from './EmptyState';
import { ScreenBody, ScreenFooter } from './Screen';
import { Text } from './Text';
import { useErrorToast } from './Toast';

function BallOutIllustration() {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width="100%" height={210} viewBox="0 0 240 140" style={styles.illustration}>
      <CourtMarkings sport="tennis" strokeWidth={1} transform="translate(0 20)" />
      <Path
        d="M35 100Q125 -40 210 28"
        fill="none"
        stroke={colors.textDefault}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeDasharray="0.5 5"
      />
      <Circle cx={221} cy={34} r={11} fill={colors.primary} />
      <Path
        d="M214.5 26q6 8 0 16M227.5 26q-6 8 0 16"
        fill="none"
        stroke={colors.onPrimary}
        strokeWidth={1.1}
      />
    </Svg>
  );
}

/** The body and footer of a Screen that has nothing to show. `onRetry` is a query's `refetch`. */
export function ErrorState({ title, error, onRetry }) {
  const showErrorToast = useErrorToast();
  const [isRetrying, setIsRetrying] = useState(false);

  async function handleRetry() {
    setIsRetrying(true);
    const result = await onRetry();
    setIsRetrying(false);
    if (result?.error) {
      const isOffline = result.error.code === 'network_error';
      showErrorToast(isOffline ? 'Still can’t connect' : 'Still not loading');
    }
  }

  return (
    <>
      <ScreenBody style={styles.body}>
        <BallOutIllustration />
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text color="textSubtle">{getErrorMessage(error)}</Text>
      </ScreenBody>
      <ScreenFooter>
        <Button label="Try again" icon="refresh" isLoading={isRetrying} onPress={handleRetry} />
      </ScreenFooter>
    </>
  );
}

/** The error of a `query` that fills part of a screen, whose other controls still work. */
export function InlineErrorState({ title, query }) {
  return (
    <EmptyState icon="cloud-off-outline" title={title} message={getErrorMessage(query.error)}>
      <Button
        label="Try again"
        icon="refresh"
        variant="secondary"
        isLoading={query.isFetching}
        onPress={query.refetch}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  body: { justifyContent: 'center', gap: spacing.sm },
  illustration: { marginBottom: spacing.xxl },
});
