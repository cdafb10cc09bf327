import { normalizeText } from '../input/text.js';
import { parseUpiId } from './upiId.js';

const UPI_LINK_PATTERN = /^upi:\/\/pay\/?\?(.*)$/i;
const BHARAT_QR_PREFIX = '000201';
const BHARAT_QR_TAGS = { upiAccount: '26', payeeName: '59', applicationId: '00', upiId: '01' };
const UPI_APPLICATION_ID = 'A000000524';
const FIELD_HEADER_LENGTH = 4;
const CHECKSUM_LENGTH = 4;

/** Decodes each valid escape sequence. Printed codes contain a bare "%", which stays as it is. */
function decodeQueryValue(value) {
  return value.replace(/\+/g, ' ').replace(/(%[\da-f]{2})+/gi, (sequence) => {
    try {
      return decodeURIComponent(sequence);
    } catch {
      return sequence;
    }
  });
}

// React Native's URL and URLSearchParams misread these links.
function readUpiLink(link) {
  const query = link.match(UPI_LINK_PATTERN)?.[1] ?? '';
  const readParameter = (name) =>
    decodeQueryValue(query.match(new RegExp(`(?:^|&)${name}=([^&]*)`, 'i'))?.[1] ?? '');
  return { upiId: readParameter('pa'), payeeName: readParameter('pn') };
}

/** Returns the values in `text` by tag. A field is a two-digit tag, a two-digit length and a value. */
function readTaggedFields(text) {
  const fields = {};
  let rest = text;
  while (/^\d{4}/.test(rest)) {
    const endIndex = FIELD_HEADER_LENGTH + Number(rest.slice(2, FIELD_HEADER_LENGTH));
    fields[rest.slice(0, 2)] = rest.slice(FIELD_HEADER_LENGTH, endIndex);
    rest = rest.slice(endIndex);
  }
  return fields;
}

/** Returns the CRC-16/CCITT-FALSE of the ASCII string `text`. */
function computeChecksum(text) {
  let checksum = 0xffff;
  for (const character of text) {
    checksum ^= character.charCodeAt(0) << 8;
    for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) {
      checksum = (checksum & 0x8000 ? (checksum << 1) ^ 0x1021 : checksum << 1) & 0xffff;
    }
  }
  return checksum;
}

function readBharatQr(payload) {
  const expectedChecksum = parseInt(payload.slice(-CHECKSUM_LENGTH), 16);
  if (computeChecksum(payload.slice(0, -CHECKSUM_LENGTH)) !== expectedChecksum) return {};
  const fields = readTaggedFields(payload);
  const account = readTaggedFields(fields[BHARAT_QR_TAGS.upiAccount] ?? '');
  if (account[BHARAT_QR_TAGS.applicationId] !== UPI_APPLICATION_ID) return {};
  return { upiId: account[BHARAT_QR_TAGS.upiId], payeeName: fields[BHARAT_QR_TAGS.payeeName] };
}

/**
 * Returns `{ upiId, payeeName }` for the `payload` of a `upi://pay` or BharatQR code, or null.
 * `payeeName` is null if the code has none.
 */
export function parseUpiQr(payload) {
  const text = payload.trim();
  const payee = text.startsWith(BHARAT_QR_PREFIX) ? readBharatQr(text) : readUpiLink(text);
  const upiId = parseUpiId(payee.upiId ?? '');
  if (!upiId) return null;
  return { upiId, payeeName: normalizeText(payee.payeeName ?? '') || null };
}
