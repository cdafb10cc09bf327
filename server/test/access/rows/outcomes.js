// `exampleViewer` is a signed-in user who sends the request with the example group's ids.

export const ANY_USER = {
  anonymous: '401 unauthenticated',
  exampleViewer: 'ok',
  outsider: 'ok',
  removedMember: 'ok',
  member: 'ok',
  captain: 'ok',
};

export const PUBLIC = { ...ANY_USER, anonymous: 'ok' };

export const MEMBER_READ = {
  ...ANY_USER,
  outsider: '404 not_found',
  removedMember: '404 not_found',
};

export const MEMBER_WRITE = { ...MEMBER_READ, exampleViewer: '404 not_found' };

export const CAPTAIN_WRITE = { ...MEMBER_WRITE, member: '403 captain_required' };

export const COLLECTOR_WRITE = { ...MEMBER_WRITE, member: '403 payment_forbidden' };

export const OWNER_WRITE = {
  ...MEMBER_WRITE,
  member: '403 owner_required',
  captain: '403 owner_required',
  owner: 'ok',
};

// The owner holds the scoring lock.
export const SCORER_WRITE = {
  ...OWNER_WRITE,
  member: '409 scoring_locked',
  captain: '409 scoring_locked',
};
