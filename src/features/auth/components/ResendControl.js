import { LinkButton, Text } from '../../../components';
import { useNow } from '../../../utils/useNow';

const RESEND_DELAY_SECONDS = 30;

/** A countdown from `sentAtMs`, then a Resend button. */
export function ResendControl({ sentAtMs, isDisabled, onResend }) {
  const elapsedSeconds = Math.max(Math.floor((useNow(1000) - sentAtMs) / 1000), 0);
  const remainingSeconds = RESEND_DELAY_SECONDS - elapsedSeconds;
  if (remainingSeconds <= 0) {
    return <LinkButton label="Resend code" isDisabled={isDisabled} onPress={onResend} />;
  }
  return (
    <Text color="textSubtle">
      Resend in{' '}
      <Text color="textDefault" weight={600} isTabular>
        0:{String(remainingSeconds).padStart(2, '0')}
      </Text>
    </Text>
  );
}
