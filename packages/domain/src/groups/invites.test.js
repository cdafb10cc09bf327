import { extractInviteCode } from './invites.js';

test.each([
  [' k7m-4qx\n', 'K7M4QX'],
  ['Join Sunday Cricket on Toli.\nhttps://toli.example/invite/K7M4QX', 'K7M4QX'],
  ['See https://toli.example/invite/k7m4qx.', 'K7M4QX'],
  ['toli://join/K7M4QX', 'K7M4QX'],
  ['https://toli.example/invite/K7M4QXA', null],
  ['See you on Sunday', null],
  ['', null],
])('extractInviteCode(%j) is %j', (text, expected) => {
  expect(extractInviteCode(text)).toBe(expected);
});
