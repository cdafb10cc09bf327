import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import {
  AppBar,
  Button,
  Column,
  FieldError,
  Screen,
  ScreenBody,
  ScreenFooter,
  Text,
} from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { Viewfinder } from '../components/Viewfinder';
import { useCameraStatus } from '../useCameraStatus';
import { useUpiScan } from '../useUpiScan';

const SCANNING_CONTENT = {
  icon: 'camera-outline',
  title: 'Point at your\nUPI QR code',
  message: 'It’s in your UPI app, under your profile. A screenshot of it works too.',
};

const CONTENT_BY_STATUS = {
  pending: SCANNING_CONTENT,
  granted: SCANNING_CONTENT,
  denied: {
    icon: 'camera-off-outline',
    title: 'Toli can’t use\nyour camera',
    message: 'Allow it in Settings to scan the code. A screenshot of your QR code works too.',
  },
  failed: {
    icon: 'camera-off-outline',
    title: 'The camera\ndidn’t start',
    message: 'Another app may be using it. A screenshot of your QR code works too.',
  },
};

export function ScanUpiScreen() {
  const { camera, linking } = useServices();
  const isFocused = useIsFocused();
  const { status, handleError } = useCameraStatus();
  const { errorMessage, handlePayloads, scanGalleryImage, skipScan } = useUpiScan();
  const { icon, title, message } = CONTENT_BY_STATUS[status];

  return (
    <Screen header={<AppBar title="Scan UPI QR code" isModal />} banner={null}>
      <ScreenBody>
        <Column align="center" justify="center" style={styles.viewfinder}>
          <Viewfinder icon={icon}>
            {status === 'granted' && (
              <camera.QrScanner
                isActive={isFocused}
                onScan={handlePayloads}
                onError={handleError}
              />
            )}
          </Viewfinder>
        </Column>
        <Column gap="sm">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {errorMessage ? (
            <FieldError message={errorMessage} />
          ) : (
            <Text color="textSubtle">{message}</Text>
          )}
        </Column>
      </ScreenBody>
      <ScreenFooter>
        {status === 'denied' && (
          <Button label="Open settings" icon="cog-outline" onPress={() => linking.openSettings()} />
        )}
        <Button
          label="Pick from gallery"
          icon="image-outline"
          variant="secondary"
          onPress={scanGalleryImage}
        />
        <Button label="Type it instead" icon="keyboard-outline" variant="text" onPress={skipScan} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({ viewfinder: { flexGrow: 1 } });
