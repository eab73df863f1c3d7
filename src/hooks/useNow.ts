import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { toVenueDate } from '@/domain/venueTime';

const DEFAULT_INTERVAL_MS = 30_000;

/** Calls `listener` every `intervalMs` and when the app returns to the foreground. */
function subscribeToClock(listener: () => void, intervalMs: number): () => void {
  const intervalId = setInterval(listener, intervalMs);
  const unsubscribeFromFocus = focusManager.subscribe(listener);
  return () => {
    clearInterval(intervalId);
    unsubscribeFromFocus();
  };
}

/** The current time, refreshed every `intervalMs` and on return to the foreground. */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => subscribeToClock(() => setNow(new Date()), intervalMs), [intervalMs]);
  return now;
}

/** The venue's date as `YYYY-MM-DD`. Re-renders only when the date changes. */
export function useToday(): string {
  const [today, setToday] = useState(() => toVenueDate(new Date()));
  useEffect(
    () => subscribeToClock(() => setToday(toVenueDate(new Date())), DEFAULT_INTERVAL_MS),
    [],
  );
  return today;
}
