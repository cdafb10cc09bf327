import { useNavigation } from '@react-navigation/native';
import { parseUpiQr } from '@toli/domain';
import { useRef, useState } from 'react';
import { useToast } from '../../components';
import { useServices } from '../../services/ServicesContext';

/**
 * Reads a UPI ID from the camera's payloads or from a gallery image, then returns to the previous
 * screen with the param `scanResult`: `{ upiId, payload }`, or `{ isSkipped }` after `skipScan`.
 */
export function useUpiScan() {
  const navigation = useNavigation();
  const { haptics, imagePicker } = useServices();
  const showToast = useToast();
  const [errorMessage, setErrorMessage] = useState(null);
  // The camera reports the same code on every frame until it unmounts.
  const isFinishedRef = useRef(false);

  function returnResult(scanResult) {
    isFinishedRef.current = true;
    const previousRoute = navigation.getState().routes.at(-2);
    navigation.popTo(previousRoute.name, { scanResult }, { merge: true });
  }

  function skipScan() {
    if (!isFinishedRef.current) returnResult({ isSkipped: true });
  }

  function handlePayloads(payloads) {
    if (isFinishedRef.current) return;
    const payload = payloads.find((text) => parseUpiQr(text));
    if (!payload) {
      setErrorMessage('That isn’t a UPI code. Use the one from your UPI app’s profile.');
      return;
    }
    const { upiId, payeeName } = parseUpiQr(payload);
    haptics.triggerFeedback('impactLight');
    returnResult({ upiId, payload });
    showToast({ message: payeeName ? `${payeeName} · ${upiId}` : upiId });
  }

  async function scanGalleryImage() {
    try {
      const uri = await imagePicker.pickImage();
      if (!uri) return;
      const payloads = await imagePicker.decodeQrCodes(uri);
      if (payloads.length > 0) handlePayloads(payloads);
      else setErrorMessage('There’s no QR code in that picture. Try a sharper one.');
    } catch {
      setErrorMessage('Toli couldn’t open that picture. Try another, or type the UPI ID.');
    }
  }

  return { errorMessage, handlePayloads, scanGalleryImage, skipScan };
}
