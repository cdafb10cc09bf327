/** Runs the due jobs and returns the titles that PushSender has sent to `account`, oldest first. */
export async function listPushTitles(server, account) {
  await server.runDueJobs();
  return server.pushSender.messages
    .filter((message) => message.userId === account.user.id)
    .map((message) => message.title);
}
