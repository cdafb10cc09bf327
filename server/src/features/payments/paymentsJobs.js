import { sendPaymentReminders } from './paymentNotifications.js';
import { eraseSettledUpiIds } from './upiIdErasure.js';

export const PAYMENT_JOBS = [sendPaymentReminders, eraseSettledUpiIds];
