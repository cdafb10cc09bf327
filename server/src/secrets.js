import { hash, randomBytes, randomInt } from 'node:crypto';

/** Returns `byteCount` random bytes in base64url. */
export function generateToken(byteCount) {
  return randomBytes(byteCount).toString('base64url');
}

export function generateCode(alphabet, length) {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}

export function hashSecret(secret) {
  return hash('sha256', secret);
}
