import {
  addPayment,
  applySettlements,
  formatCount,
  formatRupees,
  reviewPayment,
  sumField,
} from '@toli/domain';
import { formatDay } from '../../utils/dates';

const RECORD_VERBS = { claimed: 'paid', paid: 'marked paid', waived: 'waived' };
const REVIEW_VERBS = { confirm: 'confirmed', reject: 'marked not paid', undo: 'undone' };

function describeEntries({ entries, payerName }, verb) {
  const amount = formatRupees(Math.abs(sumField(entries, 'amountPaise')));
  return { icon: 'wallet-outline', title: `${amount} ${verb}`, caption: payerName };
}

function applyEntries(game, entries, applyEntry) {
  const gameEntries = entries.filter((entry) => entry.gameId === game.id);
  return { ...game, payments: gameEntries.reduce(applyEntry, game.payments) };
}

/**
 * The writes that change payments. A payload has `gameIds`, and `entries` with one payment each.
 * Their `applyToGame` reads only the game's `id` and `payments`.
 */
export const PAYMENT_ENTRY_WRITES = {
  recordPayments: {
    buildRequest: ({ transferId, status, entries }) => ({
      method: 'POST',
      url: '/payments',
      data: { transferId, status, payments: entries },
    }),
    describeWrite(payload) {
      const isRefund = payload.entries[0].amountPaise < 0;
      return describeEntries(payload, isRefund ? 'refunded' : RECORD_VERBS[payload.status]);
    },
    applyToGame: (game, { entries, transferId, status, createdAt }) =>
      applyEntries(game, entries, (payments, entry) =>
        addPayment(payments, { ...entry, transferId, status, createdAt }),
      ),
  },
  reviewPayments: {
    buildRequest: ({ action, entries }) => ({
      method: 'PATCH',
      url: '/payments',
      data: { action, payments: entries.map(({ id, gameId }) => ({ id, gameId })) },
    }),
    describeWrite: (payload) => describeEntries(payload, REVIEW_VERBS[payload.action]),
    applyToGame: (game, { entries, action }) =>
      applyEntries(game, entries, (payments, { id }) => reviewPayment(payments, { id, action })),
  },
};

export const PAYMENT_WRITES = {
  ...PAYMENT_ENTRY_WRITES,
  settleDifference: {
    buildRequest: ({ gameId, settlements }) => ({
      method: 'POST',
      url: `/games/${gameId}/settlements`,
      data: { settlements },
    }),
    describeWrite: ({ startsAt }) => ({
      icon: 'scale-balance',
      title: 'Difference settled',
      caption: formatDay(startsAt),
    }),
    applyToGame: (game, { settlements }) => applySettlements(game, settlements),
  },
  requestPayments: {
    buildRequest: ({ gameId, membershipIds }) => ({
      method: 'POST',
      url: `/games/${gameId}/payment-requests`,
      data: { membershipIds },
    }),
    describeWrite: ({ membershipIds, startsAt }) => ({
      icon: 'send-outline',
      title: formatCount(membershipIds.length, 'payment request'),
      caption: formatDay(startsAt),
    }),
  },
};
