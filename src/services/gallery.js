import { CameraRoll } from '@react-native-camera-roll/camera-roll';

/**
 * With add-only access, iOS saves the image and the library then fails to read it back. A failed
 * write has the same `code`, with the Photos framework's `domain`.
 */
function isReadBackError({ code, domain }) {
  return code === 'E_UNABLE_TO_SAVE' && domain === 'RCTErrorDomain';
}

export const gallery = {
  /** `fileUri` must be a local file, not a data URI. */
  async saveImage(fileUri) {
    try {
      await CameraRoll.saveAsset(fileUri, { type: 'photo' });
    } catch (error) {
      if (!isReadBackError(error)) throw error;
    }
  },
};
