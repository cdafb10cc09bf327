import { ACCOUNT_MESSAGES } from './account';
import { CARD_MESSAGES } from './cards';
import { COMMON_MESSAGES } from './common';
import { GAME_MESSAGES } from './games';
import { GROUP_MESSAGES } from './groups';
import { MATCH_MESSAGES } from './matches';
import { PAYMENT_MESSAGES } from './payments';
import { PLAN_MESSAGES } from './plans';

/** By error code: the user's text, or a function from the error's `details` to that text. */
const MESSAGES = {
  ...ACCOUNT_MESSAGES,
  ...CARD_MESSAGES,
  ...COMMON_MESSAGES,
  ...GAME_MESSAGES,
  ...GROUP_MESSAGES,
  ...MATCH_MESSAGES,
  ...PAYMENT_MESSAGES,
  ...PLAN_MESSAGES,
};

/** Returns what the user reads for an API `error`, or undefined if there is no error. */
export function getErrorMessage(error) {
  if (!error) return undefined;
  const message = MESSAGES[error.code] ?? MESSAGES.internal_error;
  return typeof message === 'function' ? message(error.details) : message;
}
