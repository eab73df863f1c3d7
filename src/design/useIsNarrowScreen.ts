import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_SCREEN_WIDTH = 360;

/** Whether the screen is narrower than MIN_REGULAR_SCREEN_WIDTH, as on a 320 pt phone. */
export function useIsNarrowScreen(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_SCREEN_WIDTH;
}
