import { normalizeText } from './text.js';

export const CODE_LENGTH = 6;

/** Omits 0, O, 1 and I, which are misread as one another. */
export const INVITE_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

const SIGN_IN_CODE_PATTERN = new RegExp(`^\\d{${CODE_LENGTH}}$`);
const INVITE_CODE_PATTERN = new RegExp(`^[${INVITE_CODE_ALPHABET}]{${CODE_LENGTH}}$`);

/** Returns a complete or partial code in upper case, without spaces and dashes. */
export function normalizeCode(text) {
  return normalizeText(text)
    .replace(/[ \u2010-\u2015-]/g, '')
    .toUpperCase();
}

/** Returns the six digits in `text`, or null if `text` is not a sign-in code. */
export function parseSignInCode(text) {
  const code = normalizeCode(text);
  return SIGN_IN_CODE_PATTERN.test(code) ? code : null;
}

/** Returns the six characters in `text`, or null if `text` is not an invite code. */
export function parseInviteCode(text) {
  const code = normalizeCode(text);
  return INVITE_CODE_PATTERN.test(code) ? code : null;
}
