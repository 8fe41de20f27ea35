import { useEffect, useState } from 'react';

const UPDATE_INTERVAL_MS = 20_000;

/** Returns the time in milliseconds, updated often enough for a text such as "14 min ago". */
export function useNow(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => setNowMs(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);
  return nowMs;
}
