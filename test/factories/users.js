export function buildUser(overrides) {
  return {
    id: 'user-rohan',
    email: 'rohan@example.com',
    displayName: 'Rohan Kulkarni',
    upiId: null,
    plan: 'free',
    planPeriod: null,
    planExpiresAt: null,
    isEmailEnabled: true,
    createdAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}
