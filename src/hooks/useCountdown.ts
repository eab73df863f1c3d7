import { millisecondsInSecond } from 'date-fns/constants';
import { useState } from 'react';

import { useNow } from './useNow';

/** Counts down from `durationSec` to 0, starting at mount. */
export function useCountdown(durationSec: number) {
  const now = useNow(millisecondsInSecond);
  const [startedAt, setStartedAt] = useState(now);
  const elapsedSec = Math.round((now.getTime() - startedAt.getTime()) / millisecondsInSecond);
  return { remainingSec: Math.max(0, durationSec - elapsedSec), restart: () => setStartedAt(now) };
}
