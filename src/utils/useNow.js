import { useEffect, useState } from 'react';

/**
 * Returns the current time as a Date, and renders again at each multiple of `intervalMs`. A deadline
 * on a whole minute, such as a game's start or a poll's closing time, therefore applies on time.
 */
export function useNow(intervalMs = 30_000) {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    let timer;
    function scheduleUpdate() {
      const delayMs = intervalMs - (Date.now() % intervalMs);
      timer = setTimeout(() => {
        setNow(new Date());
        scheduleUpdate();
      }, delayMs);
    }
    scheduleUpdate();
    return () => clearTimeout(timer);
  }, [intervalMs]);

  return now;
}
