import sharp from 'sharp';
import { ApiError } from '../../apiError.js';

const MAX_INPUT_PIXEL_COUNT = 10_000_000;
const MAX_OUTPUT_SIZE = { width: 1080, height: 1920 };
const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const JPEG_SIGNATURE = Buffer.from('ffd8ff', 'hex');

// Every upload is a different image, so libvips' operation cache would only hold memory.
sharp.cache(false);

function hasSupportedSignature(bytes) {
  return [PNG_SIGNATURE, JPEG_SIGNATURE].some((signature) =>
    signature.equals(bytes.subarray(0, signature.length)),
  );
}

/** Returns the pixels of `bytes` as a new JPEG without metadata. Throws status 422 for a bad file. */
export async function reencodeImage(bytes) {
  // sharp selects a decoder by content, so this check keeps SVG and other formats from reaching one.
  if (!Buffer.isBuffer(bytes) || !hasSupportedSignature(bytes)) {
    throw new ApiError(422, 'invalid_image', 'the body has no PNG or JPEG signature');
  }
  try {
    return await sharp(bytes, { limitInputPixels: MAX_INPUT_PIXEL_COUNT, autoOrient: true })
      .resize({ ...MAX_OUTPUT_SIZE, fit: 'inside', withoutEnlargement: true })
      // Chroma subsampling would blur yellow text on black, and optimiseCoding doubles the memory.
      .jpeg({ quality: 85, chromaSubsampling: '4:4:4', optimiseCoding: false })
      .toBuffer();
  } catch (error) {
    throw new ApiError(422, 'invalid_image', `the body cannot be decoded: ${error.message}`);
  }
}
