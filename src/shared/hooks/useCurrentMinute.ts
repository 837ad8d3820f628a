import { useEffect, useState } from 'react';

const REFRESH_INTERVAL_MS = 60_000;

/** Pass it to `formatAge`, or a row that stays mounted reads "Just now" for hours. */
export function useCurrentMinute(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
