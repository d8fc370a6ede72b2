import { toSingaporeDate, type IsoDate } from '@lunas/core';
import { useEffect, useState } from 'react';

/** The current time, renewed every `intervalMs`. */
export function useNow(intervalMs = 60_000): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}

/** Today in Singapore, wherever the phone is. */
export function useToday(): IsoDate {
  return toSingaporeDate(useNow());
}
