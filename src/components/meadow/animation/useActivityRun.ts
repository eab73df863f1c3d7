import { useCallback, useEffect, useState } from 'react';

import { ACTIVITY_TIMELINES, type DogActivity } from './timelines';
import type { ActivityRun } from './useDogAnimation';

/** Holds the activity that is playing, and clears it when its timeline ends. */
export function useActivityRun(): [ActivityRun | null, (name: DogActivity) => void] {
  const [run, setRun] = useState<ActivityRun | null>(null);
  useEffect(() => {
    if (!run) return;
    const timerId = setTimeout(() => setRun(null), ACTIVITY_TIMELINES[run.name].durationMs);
    return () => clearTimeout(timerId);
  }, [run]);
  const startActivity = useCallback((name: DogActivity) => setRun({ name }), []);
  return [run, startActivity];
}
