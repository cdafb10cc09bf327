import { Platform } from 'react-native';
import { check, PERMISSIONS, request, RESULTS } from 'react-native-permissions';

// From this API level, an app saves to the gallery through MediaStore without a permission.
const SCOPED_STORAGE_API_LEVEL = 29;

const NATIVE_PERMISSIONS = Platform.select({
  ios: { camera: PERMISSIONS.IOS.CAMERA, gallery: PERMISSIONS.IOS.PHOTO_LIBRARY_ADD_ONLY },
  android: {
    camera: PERMISSIONS.ANDROID.CAMERA,
    gallery:
      Platform.Version < SCOPED_STORAGE_API_LEVEL
        ? PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE
        : null,
  },
});

async function isGranted(name, getStatus) {
  if (NATIVE_PERMISSIONS[name] === null) return true;
  return [RESULTS.GRANTED, RESULTS.LIMITED].includes(await getStatus(NATIVE_PERMISSIONS[name]));
}

/** `name` is `camera` or `gallery`. Both methods resolve to whether access is granted. */
export const permissions = {
  checkPermission: (name) => isGranted(name, check),
  requestPermission: (name) => isGranted(name, request),
};
