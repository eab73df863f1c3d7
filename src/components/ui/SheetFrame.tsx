import {
  BottomSheetBackdrop,
  BottomSheetHandle,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetHandleProps,
} from '@gorhom/bottom-sheet';
import { View } from 'react-native';

import { createThemedStyles, radius, sizes } from '@/design';

/**
 * The library announces each part of a sheet as a control with an English label. Screen reader
 * users get the dialog's title and its Close button instead.
 */
export const HIDDEN_FROM_SCREEN_READERS = {
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
};

const BACKDROP_PROPS = { ...HIDDEN_FROM_SCREEN_READERS, appearsOnIndex: 0, disappearsOnIndex: -1 };

export function DismissingBackdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} {...BACKDROP_PROPS} pressBehavior="close" />;
}

export function StaticBackdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} {...BACKDROP_PROPS} pressBehavior={0} />;
}

export function SheetBackground({ pointerEvents, style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background, { pointerEvents }]} />;
}

export function SheetHandle(props: BottomSheetHandleProps) {
  const styles = useStyles();
  return (
    <BottomSheetHandle {...props} {...HIDDEN_FROM_SCREEN_READERS} indicatorStyle={styles.handle} />
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: { backgroundColor: colors.background, borderRadius: radius.sheet },
  handle: { width: sizes.touchTarget, backgroundColor: colors.border },
}));
