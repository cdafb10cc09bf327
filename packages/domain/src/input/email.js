import { normalizeText } from './text.js';

const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN = /^[\w%+'-]+(\.[\w%+'-]+)*@([a-z\d][a-z\d-]*\.)+[a-z][a-z\d-]+$/;

/** Returns the lower-case address in `text`, or null unless `text` is exactly one address. */
export function parseEmail(text) {
  const email = normalizeText(text).toLowerCase();
  return email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email) ? email : null;
}
