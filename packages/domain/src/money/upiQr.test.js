import { parseUpiQr } from './upiQr.js';

const BHARAT_QR =
  '00020101021126410010A0000005240123sample.turf@examplebank5204794153033565802IN5911Sample Turf6004Pune630454DE';

test.each([
  ['upi://pay?pa=name-2@okicici&pn=First%20Last&aid=uGICAg', 'name-2@okicici', 'First Last'],
  ['upi://pay?pa=9000000000@ybl&pn=NAME&mc=0000&mode=02&purpose=00', '9000000000@ybl', 'NAME'],
  ['upi://pay?pa=paytmqr28@ptys&pn=Paytm&mode=02&sign=MEY/+pa=CIQ==', 'paytmqr28@ptys', 'Paytm'],
  ['UPI://PAY?pn=Green+Box&PA=Turf%40OKBank\n', 'turf@okbank', 'Green Box'],
  ['upi://pay?pa=turf@okbank&pn=100% Turf%20Club', 'turf@okbank', '100% Turf Club'],
  ['upi://pay?pa=turf@okbank&pn=A=B', 'turf@okbank', 'A=B'],
  ['upi://pay?pa=turf@okbank', 'turf@okbank', null],
  [BHARAT_QR, 'sample.turf@examplebank', 'Sample Turf'],
])('parseUpiQr reads %j', (payload, upiId, payeeName) => {
  expect(parseUpiQr(payload)).toEqual({ upiId, payeeName });
});

test.each([
  '',
  'upi://mandate?pa=turf@okbank&pn=Turf',
  'upi://pay?pn=Turf',
  'upi://pay?pa=turf',
  'https://example.com/?pa=turf@okbank',
  BHARAT_QR.replace('sample.turf', 'simple.turf'),
  BHARAT_QR.slice(0, 60),
])('parseUpiQr rejects %j', (payload) => {
  expect(parseUpiQr(payload)).toBeNull();
});
