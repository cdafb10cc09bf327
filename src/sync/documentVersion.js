/** The version of a group or game that exists only as a pending write. */
export const UNSENT_VERSION = 0;
