import { parseInviteCode, parseSignInCode } from './codes.js';

test.each(['482917', '482 917', ' 482-917\n'])('parseSignInCode reads %j', (text) => {
  expect(parseSignInCode(text)).toBe('482917');
});

test.each(['48291', '4829170', '48291a'])('parseSignInCode rejects %j', (text) => {
  expect(parseSignInCode(text)).toBeNull();
});

test.each(['K7M4QX', 'k7m-4qx', ' k7m 4qx ', 'K7M–4QX'])('parseInviteCode reads %j', (text) => {
  expect(parseInviteCode(text)).toBe('K7M4QX');
});

test.each(['K7M4Q', 'K7M4Q0', 'K7M4QI'])('parseInviteCode rejects %j', (text) => {
  expect(parseInviteCode(text)).toBeNull();
});
