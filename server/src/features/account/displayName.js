import { ApiError } from '../../apiError.js';

/** A roster shows names, so a user needs one before creating or joining a group. */
export function requireDisplayName(user) {
  if (user.displayName === null) {
    throw new ApiError(409, 'display_name_required', `user ${user.id} has no displayName`);
  }
}
