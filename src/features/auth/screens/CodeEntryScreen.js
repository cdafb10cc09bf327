import { CODE_LENGTH, parseSignInCode } from '@toli/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { getErrorMessage } from '../../../api/errorMessages';
import {
  AppBar,
  Button,
  CodeInput,
  Column,
  FieldError,
  Icon,
  LinkButton,
  Row,
  Screen,
  ScreenBody,
  ScreenFooter,
  Text,
  useToast,
} from '../../../components';
import { sizes } from '../../../theme';
import { useSendCodeMutation, useVerifyCodeMutation } from '../authApi';
import { sessionStarted } from '../authSlice';
import { ResendControl } from '../components/ResendControl';

export function CodeEntryScreen({ navigation, route }) {
  const { email } = route.params;
  const dispatch = useDispatch();
  const showToast = useToast();
  const [code, setCode] = useState('');
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const [verifyCode, verification] = useVerifyCodeMutation();
  const [sendCode, resend] = useSendCodeMutation();

  async function submitCode(completeCode) {
    const result = await verifyCode({ email, code: completeCode });
    if (result.data) dispatch(sessionStarted(result.data));
  }

  function handleChange(text) {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (digits === code) return;
    setCode(digits);
    verification.reset();
    if (parseSignInCode(digits)) submitCode(digits);
  }

  async function handleResend() {
    verification.reset();
    const result = await sendCode(email);
    if (result.error) return;
    setCode('');
    setSentAtMs(Date.now());
    showToast({ message: 'We sent a new code' });
  }

  return (
    <Screen header={<AppBar />}>
      <ScreenBody>
        <Text role="heading" variant="display">
          {'Check your\nemail'}
        </Text>
        <Row>
          <Column isFlexible>
            <Text color="textSubtle">We sent a 6-digit code to</Text>
            <Text variant="bodyStrong">{email}</Text>
          </Column>
          <LinkButton label="Change" icon="pencil-outline" onPress={() => navigation.goBack()} />
        </Row>
        <CodeInput
          label="6-digit code"
          value={code}
          isInvalid={verification.error?.status === 400}
          autoComplete="one-time-code"
          autoFocus
          inputMode="numeric"
          onChangeText={handleChange}
        />
        <FieldError message={getErrorMessage(verification.error ?? resend.error)} />
        <Row justify="space-between" isWrapped style={styles.timerRow}>
          <Row gap="xs">
            <Icon name="timer-outline" size={18} color="textSubtle" />
            <Text color="textSubtle">Works for 10 minutes</Text>
          </Row>
          <ResendControl
            sentAtMs={sentAtMs}
            isDisabled={resend.isLoading}
            onResend={handleResend}
          />
        </Row>
      </ScreenBody>
      <ScreenFooter>
        <Button
          label="Sign in"
          isDisabled={!parseSignInCode(code)}
          isLoading={verification.isLoading}
          onPress={() => submitCode(code)}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  timerRow: { minHeight: sizes.touchTarget, marginTop: -8, alignContent: 'center' },
});
