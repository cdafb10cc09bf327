import { PixelRatio, Platform } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

// The library multiplies `width` and `height` by the screen's scale on iOS only.
const PIXELS_PER_SIZE_UNIT = Platform.OS === 'ios' ? PixelRatio.get() : 1;

function capturePng(viewRef, { width, height }, result) {
  return captureRef(viewRef, {
    format: 'png',
    result,
    width: width / PIXELS_PER_SIZE_UNIT,
    height: height / PIXELS_PER_SIZE_UNIT,
  });
}

/** Renders a mounted view as a PNG of `size`, in pixels. */
export const viewCapture = {
  captureDataUri: (viewRef, size) => capturePng(viewRef, size, 'data-uri'),
  /** Resolves to the URI of a temporary file, for `releaseFile` to delete. */
  captureFile: (viewRef, size) => capturePng(viewRef, size, 'tmpfile'),
  releaseFile: releaseCapture,
};
