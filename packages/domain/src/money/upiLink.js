import { PAISE_PER_RUPEE } from './rupees.js';

const MAX_NOTE_LENGTH = 50;

function formatLinkAmount(amountPaise) {
  return (amountPaise / PAISE_PER_RUPEE).toFixed(amountPaise % PAISE_PER_RUPEE === 0 ? 0 : 2);
}

/** Returns a prefilled payment link. `baseUrl` selects one UPI app, for example `phonepe://pay`. */
export function buildUpiLink({ upiId, payeeName, amountPaise, note, baseUrl = 'upi://pay' }) {
  const parameters = {
    // Some bank apps misread "%40", so "@" stays literal.
    pa: encodeURIComponent(upiId).replace('%40', '@'),
    pn: encodeURIComponent(payeeName),
    am: formatLinkAmount(amountPaise),
    cu: 'INR',
    tn: encodeURIComponent([...note].slice(0, MAX_NOTE_LENGTH).join('')),
  };
  const query = Object.entries(parameters).map(([name, value]) => `${name}=${value}`);
  return `${baseUrl}?${query.join('&')}`;
}
