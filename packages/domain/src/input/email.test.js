import { parseEmail } from './email.js';

test('parseEmail ignores letter case and surrounding spaces', () => {
  expect(parseEmail(' Asha@Example.com ')).toBe('asha@example.com');
});

test('parseEmail accepts a plus tag and a subdomain', () => {
  expect(parseEmail('asha.rao+toli@mail.example.co.in')).toBe('asha.rao+toli@mail.example.co.in');
});

test.each(['', 'asha', 'asha@example', 'a@example.com, b@example.com', 'a..b@example.com'])(
  'parseEmail rejects "%s"',
  (text) => {
    expect(parseEmail(text)).toBeNull();
  },
);

test('parseEmail rejects an address longer than 254 characters', () => {
  expect(parseEmail(`${'a'.repeat(250)}@example.com`)).toBeNull();
});
