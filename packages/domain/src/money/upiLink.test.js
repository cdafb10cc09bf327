import { buildUpiLink } from './upiLink.js';

const FIELDS = {
  upiId: 'turf@examplebank',
  payeeName: 'Bat & Ball #1',
  amountPaise: 15000,
  note: 'Sun 2 May',
};

test('the link encodes payeeName and note, and keeps "@" literal', () => {
  expect(buildUpiLink(FIELDS)).toBe(
    'upi://pay?pa=turf@examplebank&pn=Bat%20%26%20Ball%20%231&am=150&cu=INR&tn=Sun%202%20May',
  );
});

test('an amount with paise has two decimals and no grouping', () => {
  expect(buildUpiLink({ ...FIELDS, amountPaise: 180050 })).toContain('&am=1800.50&');
});

test('note is truncated to 50 characters without splitting an emoji', () => {
  const link = buildUpiLink({ ...FIELDS, note: `${'a'.repeat(49)}🏏🏏` });

  expect(link).toMatch(/&tn=a{49}%F0%9F%8F%8F$/);
});

test('baseUrl selects one app', () => {
  expect(buildUpiLink({ ...FIELDS, baseUrl: 'gpay://upi/pay' })).toMatch(/^gpay:\/\/upi\/pay\?pa=/);
});
