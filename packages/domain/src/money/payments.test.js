import { buildPayment } from '../../test/moneyFactories.js';
import { addPayment, reviewPayment } from './payments.js';

function buildRecord(id, overrides) {
  return { ...buildPayment('asha', { id, ...overrides }), knownPaymentIds: [], ...overrides };
}

function addRecords(...records) {
  return records.reduce(addPayment, []);
}

const CLAIM = buildRecord('claim', { status: 'claimed' });
const MARK = buildRecord('mark');

test.each([
  ['claim', [CLAIM, MARK]],
  ['mark', [MARK, CLAIM]],
])('a concurrent claim and mark are one paid payment when the %s arrives first', (id, records) => {
  expect(addRecords(...records)).toMatchObject([{ id, status: 'paid', amountPaise: 15000 }]);
});

test('a merged payment keeps the first amount', () => {
  expect(addRecords(CLAIM, { ...MARK, amountPaise: 17500 })).toMatchObject([
    { amountPaise: 15000 },
  ]);
});

test('a repeated record changes nothing', () => {
  expect(addRecords(CLAIM, MARK, MARK, CLAIM)).toEqual(addRecords(CLAIM, MARK));
});

test('a record that knows the earlier payment by its merged id is a second payment', () => {
  const remainder = buildRecord('remainder', { amountPaise: 2500, knownPaymentIds: ['mark'] });

  expect(addRecords(CLAIM, MARK, remainder)).toHaveLength(2);
});

test('a claim is not merged into a concurrent waiver', () => {
  const payments = addRecords(buildRecord('waiver', { status: 'waived' }), CLAIM);

  expect(payments).toMatchObject([{ status: 'waived' }, { status: 'claimed' }]);
});

test('two concurrent refunds are one refund', () => {
  const fields = { amountPaise: -15000, knownPaymentIds: ['mark'] };

  const payments = addRecords(
    MARK,
    buildRecord('refund-1', fields),
    buildRecord('refund-2', fields),
  );

  expect(payments).toMatchObject([{ amountPaise: 15000 }, { amountPaise: -15000 }]);
});

test.each([
  ['confirm', 'claim', 'paid', [CLAIM]],
  ['reject', 'claim', 'void', [CLAIM]],
  ['undo', 'mark', 'void', [MARK]],
  ['undo', 'mark', 'claimed', [CLAIM, MARK]],
])('action %s on the %s gives status %s', (action, id, expectedStatus, records) => {
  const payments = reviewPayment(addRecords(...records), { id, action });

  expect(payments).toMatchObject([{ status: expectedStatus }]);
});
