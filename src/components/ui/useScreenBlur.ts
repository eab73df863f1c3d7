import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect, useEffectEvent } from 'react';

/**
 * Calls `onBlur` when another screen opens, as after a tap on a notification.
 * An overlay uses it to close, because it would otherwise cover that screen.
 */
export function useScreenBlur(onBlur: () => unknown): void {
  const navigation = use(NavigationContext);
  const handleBlur = useEffectEvent(onBlur);
  useEffect(() => navigation?.addListener('blur', () => handleBlur()), [navigation]);
}
