export const PROFILE_WRITES = {
  updateProfile: {
    buildRequest: ({ changes }) => ({ method: 'PATCH', url: '/me', data: changes }),
    describeWrite: () => ({ icon: 'account-edit-outline', title: 'Profile changed' }),
  },
};
