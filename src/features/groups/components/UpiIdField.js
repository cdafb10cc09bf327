import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { Button, FormTextField } from '../../../components';

// A field gets no keyboard while the scanner's screen is still closing.
const FOCUS_DELAY_MS = 500;

/** A form's `upiId` field with a Scan button. A scan also sets the form's `upiQrPayload`. */
export function UpiIdField({ control, setFocus, setValue, label }) {
  const navigation = useNavigation();
  const scanResult = useRoute().params?.scanResult;

  useEffect(() => {
    if (!scanResult?.upiId) return;
    setValue('upiQrPayload', scanResult.payload);
    setValue('upiId', scanResult.upiId, { shouldDirty: true, shouldValidate: true });
  }, [scanResult, setValue]);

  useEffect(() => {
    if (!scanResult?.isSkipped) return undefined;
    const timeoutId = setTimeout(() => setFocus('upiId'), FOCUS_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [scanResult, setFocus]);

  function openScanner() {
    Keyboard.dismiss();
    navigation.navigate('ScanUpi');
  }

  return (
    <FormTextField
      control={control}
      name="upiId"
      label={label}
      hint="Players pay this ID directly. Toli never holds the money."
      placeholder="name@bank"
      autoCapitalize="none"
      autoCorrect={false}
      inputMode="email"
      action={<Button label="Scan" icon="qrcode-scan" variant="secondary" onPress={openScanner} />}
    />
  );
}
