import { parseInviteCode } from '../input/codes.js';

const INVITE_URL_PATTERN = /\/(?:invite|join)\/([\w-]+)/i;

/** Returns the address of the invite page on the server at `origin`. */
export function buildInviteUrl(origin, inviteCode) {
  return `${origin}/invite/${inviteCode}`;
}

/** Returns the invite code in `text`, a bare code or a message with an invite link, or null. */
export function extractInviteCode(text) {
  return parseInviteCode(text.match(INVITE_URL_PATTERN)?.[1] ?? text);
}
