import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { Keyboard, TextInput, type View } from 'react-native';

import { spacing } from '@/design';

const LABEL_CLEARANCE = spacing.xxl;

/** The keyboard shortens a tall sheet, and iOS then leaves the focused input out of view. */
export function useScrollToFocusedInput() {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(0, y - LABEL_CLEARANCE) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return { scrollViewRef, contentRef };
}
