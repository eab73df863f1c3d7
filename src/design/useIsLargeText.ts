import { useWindowDimensions } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from './tokens';

/** Whether the phone's text size is too large for several labels to share a row. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE;
}
