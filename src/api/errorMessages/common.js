import moment from 'moment';

const INVALID_INPUT = 'Toli couldn’t read that. Check what you entered and try again.';

export const COMMON_MESSAGES = {
  network_error: 'Toli didn’t answer. Nothing is lost. Check your signal and try again.',
  service_unavailable: 'Toli is down for a moment. Nothing is lost. Try again shortly.',
  internal_error: 'Something went wrong on our side. Nothing is lost. Try again.',
  render_failed: 'This screen hit a snag. Your scores and changes are safe on this phone.',
  storage_failed: 'Toli couldn’t read this phone’s storage. Your unsent changes are untouched.',
  rate_limited: ({ retryAfterSeconds }) =>
    `Too many tries. Try again in ${moment.duration(retryAfterSeconds, 'seconds').humanize()}.`,
  not_found: 'It was deleted, or you’re no longer in the group.',
  captain_required: 'Only a captain can do that.',
  already_exists: 'That was already saved.',
  invalid_reference: 'It names a player or a game that isn’t in the group.',
  invalid_field: INVALID_INPUT,
  invalid_request: INVALID_INPUT,
  payload_too_large: 'That’s too large to send.',
};
