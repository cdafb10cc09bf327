import { formatBalanceArithmetic, formatSplitArithmetic } from './splitText.js';

const SPLIT = { costPaise: 240000, sponsoredPaise: 40000, payerCount: 13, roundingPaise: 200 };

test('the arithmetic shows the sponsored amount and the rounding', () => {
  expect(formatSplitArithmetic(SPLIT)).toBe('(₹2,400 − ₹400) ÷ 13 payers, rounded up');
});

test('the arithmetic of a partly paid share subtracts the payment', () => {
  const share = { splitPaise: 12500, balancePaise: 2500, waivedPaise: 0 };

  expect(formatBalanceArithmetic(share, SPLIT)).toBe('₹125 share − ₹100 paid');
});
