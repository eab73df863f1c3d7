import { useState } from 'react';

import { useNow } from './useNow';

const SECOND_MS = 1_000;

/** Counts down from `durationSec` to 0, starting at mount. */
export function useCountdown(durationSec: number) {
  const now = useNow(SECOND_MS);
  const [startedAt, setStartedAt] = useState(now);
  const elapsedSec = Math.round((now.getTime() - startedAt.getTime()) / SECOND_MS);
  return { remainingSec: Math.max(0, durationSec - elapsedSec), restart: () => setStartedAt(now) };
}
