/** Returns a PushSender that records its calls in `messages` and `registrations`. */
export function createFakePushSender() {
  const messages = [];
  const registrations = [];
  return {
    messages,
    registrations,
    async send(userId, title, body) {
      messages.push({ userId, title, body });
    },
    async registerToken(token, userId) {
      registrations.push({ token, userId });
    },
  };
}
