/** Returns a clock that runs `offsetMs` ahead of `getBaseMs()`. Tests change the offset. */
export function createTestClock(getBaseMs) {
  let offsetMs = 0;
  return {
    getNow: () => new Date(getBaseMs() + offsetMs),
    advanceBy(durationMs) {
      offsetMs += durationMs;
    },
    setNow(time) {
      offsetMs = new Date(time).getTime() - getBaseMs();
    },
  };
}
