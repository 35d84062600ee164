import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 30_000;

/** Returns the time, and renders again often enough for a countdown in minutes. */
export function useCurrentTime(): Date {
  const [time, setTime] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setTime(new Date()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return time;
}
