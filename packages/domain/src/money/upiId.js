import { normalizeText } from '../input/text.js';

const UPI_ID_PATTERN = /^[a-z\d][\w.-]{0,98}@[a-z][a-z\d.]{0,48}[a-z\d]$/;

/** Returns the lower-case UPI ID in `text`, or null unless `text` is exactly one UPI ID. */
export function parseUpiId(text) {
  const upiId = normalizeText(text).replace(/ ?@ ?/, '@').toLowerCase();
  return UPI_ID_PATTERN.test(upiId) ? upiId : null;
}
