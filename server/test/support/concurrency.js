/** Calls `sendRequest(index)` `requestCount` times at once. Returns the responses. */
export function sendConcurrently(requestCount, sendRequest) {
  return Promise.all(Array.from({ length: requestCount }, (_, index) => sendRequest(index)));
}
