import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useCameraDevice, useCodeScanner } from 'react-native-vision-camera';

/**
 * Fills its parent with the back camera's image. `onScan` receives the text of each QR code in
 * view, on every frame that has one. `onError` is called if the camera is absent or fails.
 */
function QrScanner({ isActive, onScan, onError }) {
  const device = useCameraDevice('back');
  const codeScanner = useCodeScanner({
    codeTypes: ['qr'],
    onCodeScanned(codes) {
      const payloads = codes.flatMap((code) => code.value ?? []);
      if (payloads.length > 0) onScan(payloads);
    },
  });

  useEffect(() => {
    if (!device) onError();
  }, [device, onError]);

  if (!device) return null;
  return (
    <Camera
      device={device}
      isActive={isActive}
      codeScanner={codeScanner}
      // Android does not clip the default SurfaceView to its parent's rounded corners.
      androidPreviewViewType="texture-view"
      style={StyleSheet.absoluteFill}
      onError={onError}
    />
  );
}

export const camera = { QrScanner };
