/** No push provider is connected, so this phone has no token and notifications arrive by email. */
export const pushToken = { getToken: async () => null };
