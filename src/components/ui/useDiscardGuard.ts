import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { confirmDiscard } from './confirmation';

/**
 * Asks before the screen is left while `isDirty` is true.
 * Returns a function that turns the guard off: call it after a save, before navigating.
 */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const isReleasedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (!isReleasedRef.current && !(await confirmDiscard())) return;
    // `source` defaults to this route's key, which a parent navigator would not find.
    navigation.dispatch({ source: undefined, ...data.action });
  });

  return function releaseGuard() {
    isReleasedRef.current = true;
  };
}
