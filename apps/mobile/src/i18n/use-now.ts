import { useEffect, useState } from 'react';

/** The time in epoch milliseconds, renewed so that "5 min ago" and "overdue" stay true. */
export function useNow(everyMs = 15_000): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}
