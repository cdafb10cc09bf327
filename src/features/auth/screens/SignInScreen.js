import { yupResolver } from '@hookform/resolvers/yup';
import { useIsFocused } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { StatusBar, StyleSheet, View } from 'react-native';
import { object } from 'yup';
import { getErrorMessage } from '../../../api/errorMessages';
import {
  Button,
  FieldError,
  FormTextField,
  Logo,
  Row,
  Screen,
  ScreenBody,
  ScreenFooter,
  Text,
} from '../../../components';
import { spacing, ThemeProvider } from '../../../theme';
import { emailField } from '../../../utils/formFields';
import { useSendCodeMutation } from '../authApi';
import { CourtCollage } from '../components/CourtCollage';

const resolver = yupResolver(object({ email: emailField }));

export function SignInScreen({ navigation }) {
  const isFocused = useIsFocused();
  const [sendCode, { error, isLoading }] = useSendCodeMutation();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { email: '' } });

  const submitForm = handleSubmit(async ({ email }) => {
    const result = await sendCode(email);
    if (result.data) navigation.navigate('CodeEntry', { email });
  });

  return (
    <ThemeProvider scheme="dark">
      {isFocused && <StatusBar barStyle="light-content" />}
      <Screen>
        <ScreenBody style={styles.body}>
          <View style={styles.collage}>
            <CourtCollage />
          </View>
          <Row gap="md">
            <Logo size={44} />
            <Text role="heading" variant="heading">
              Toli
            </Text>
          </Row>
          <Text variant="display" weight={800} style={styles.tagline}>
            {'Play.\nScore.\n'}
            <Text color="primary" weight={800} style={styles.tagline}>
              Split.
            </Text>
          </Text>
          <Text color="textSubtle">Your weekly game, from who’s in to who’s paid.</Text>
        </ScreenBody>
        <ScreenFooter style={styles.footer}>
          <FormTextField
            control={control}
            name="email"
            label="Email"
            icon="email-outline"
            placeholder="you@example.com"
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
            inputMode="email"
            enterKeyHint="send"
            onSubmitEditing={submitForm}
          />
          <FieldError message={getErrorMessage(error)} />
          <Button
            label={error ? 'Try again' : 'Email me a code'}
            icon={error && 'refresh'}
            isLoading={isLoading}
            onPress={submitForm}
          />
          <Text variant="caption" color="textSubtle" align="center">
            No password. New here? This signs you up too.
          </Text>
        </ScreenFooter>
      </Screen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  body: { paddingTop: 0, paddingHorizontal: spacing.xl },
  collage: {
    flexGrow: 1,
    minHeight: spacing.lg,
    marginHorizontal: -spacing.xl,
    marginBottom: -spacing.md,
  },
  tagline: { fontSize: 56, lineHeight: 56, letterSpacing: -1.5 },
  footer: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
});
