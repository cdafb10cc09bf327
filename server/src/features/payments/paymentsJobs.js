import { sendPaymentReminders } from './paymentNotifications.js';

export const PAYMENT_JOBS = [sendPaymentReminders];
