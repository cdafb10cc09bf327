// Installs crypto.getRandomValues, which uuid requires and Hermes lacks.
import 'react-native-get-random-values';
import Clipboard from '@react-native-clipboard/clipboard';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Appearance, Linking } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { camera } from './camera';
import { datePicker } from './datePicker';
import { gallery } from './gallery';
import { imagePicker } from './imagePicker';
import { permissions } from './permissions';
import { pushToken } from './pushToken';
import { share } from './share';
import { viewCapture } from './viewCapture';

/** The adapters for the phone's native modules. */
export const deviceServices = {
  appearance: { setColorScheme: (colorScheme) => Appearance.setColorScheme(colorScheme) },
  camera,
  clipboard: {
    getText: () => Clipboard.getString(),
    setText: (text) => Clipboard.setString(text),
  },
  datePicker,
  gallery,
  haptics: { triggerFeedback: (type) => trigger(type) },
  imagePicker,
  keepAwake: { activateKeepAwake, deactivateKeepAwake },
  linking: {
    openUrl: (url) => Linking.openURL(url),
    canOpenUrl: (url) => Linking.canOpenURL(url),
    openSettings: () => Linking.openSettings(),
  },
  permissions,
  pushToken,
  share,
  viewCapture,
};
