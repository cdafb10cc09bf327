import { parseUpiQr } from '@toli/domain';

/** Returns a form's UPI fields for the API. A payload is dropped once `upiId` is typed over. */
export function buildUpiFields({ upiId, upiQrPayload }) {
  const isPayloadCurrent = upiQrPayload !== null && parseUpiQr(upiQrPayload)?.upiId === upiId;
  return { upiId, upiQrPayload: isPayloadCurrent ? upiQrPayload : null };
}
