import { useEffect, useState } from 'react';

import { MINUTE_MS } from '../domain/lifetime';

/** Returns the time in milliseconds, updated once a minute. */
export function useNow(): number {
  const [nowMs, setNowMs] = useState(() => Date.now());

  useEffect(() => {
    const interval = setInterval(() => setNowMs(Date.now()), MINUTE_MS);
    return () => clearInterval(interval);
  }, []);

  return nowMs;
}
