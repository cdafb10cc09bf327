import { launchImageLibrary } from 'react-native-image-picker';
import QrGenerator from 'rn-qr-generator';

export const imagePicker = {
  /** Resolves to the URI of an image from the gallery, or to null if the user cancels. */
  async pickImage() {
    const { assets, didCancel, errorCode } = await launchImageLibrary({ mediaType: 'photo' });
    if (errorCode) throw new Error(`launchImageLibrary failed with errorCode ${errorCode}`);
    return didCancel ? null : assets[0].uri;
  },
  /** Resolves to the text of each code in the image. Rejects if the file cannot be read. */
  async decodeQrCodes(uri) {
    const { values } = await QrGenerator.detect({ uri });
    return values;
  },
};
