import { parseUpiId } from './upiId.js';

test.each(['rohan.k@okbank', ' Rohan.K@OKBANK ', 'rohan.k @ okbank'])(
  'parseUpiId reads %j',
  (text) => {
    expect(parseUpiId(text)).toBe('rohan.k@okbank');
  },
);

test.each(['rohan', 'rohan@', 'rohan k@okbank', 'rohan@okbank&am=1'])(
  'parseUpiId rejects %j',
  (text) => {
    expect(parseUpiId(text)).toBeNull();
  },
);
