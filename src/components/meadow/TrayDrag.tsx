// Dragging a decoration from the tray into the scene, whose origin is the window's origin.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DecorationPicture } from '@/components/illustrations';
import { sizes, spacing } from '@/design';
import { toGroundPosition, type SceneLayout } from '@/domain/meadowScene';
import type { DecorationPosition } from '@/network/generated';

import type { DrawnDecoration } from './drawnDecorations';

export function useTrayDrag(
  layout: SceneLayout | undefined,
  onDrop: (decorationId: string, position: DecorationPosition) => void,
) {
  const [draggedName, setDraggedName] = useState<DrawnDecoration['name'] | null>(null);
  const pointer = useSharedValue({ x: 0, y: 0 });

  function createGesture({ id, name }: DrawnDecoration) {
    return Gesture.Pan()
      .activeOffsetY(-spacing.sm)
      .failOffsetX([-spacing.xl, spacing.xl])
      .onStart(({ absoluteX, absoluteY }) => {
        pointer.set({ x: absoluteX, y: absoluteY });
        scheduleOnRN(setDraggedName, name);
      })
      .onUpdate(({ absoluteX, absoluteY }) => pointer.set({ x: absoluteX, y: absoluteY }))
      .onEnd(({ absoluteX, absoluteY }, isCompleted) => {
        scheduleOnRN(setDraggedName, null);
        if (isCompleted && layout && absoluteY < layout.height) {
          scheduleOnRN(onDrop, id, toGroundPosition(layout, absoluteX, absoluteY));
        }
      });
  }

  return { draggedName, pointer, createGesture };
}

export type TrayDrag = ReturnType<typeof useTrayDrag>;

export function DragPreview({ trayDrag: { draggedName, pointer } }: { trayDrag: TrayDrag }) {
  const followPointer = useAnimatedStyle(() => ({
    transform: [{ translateX: pointer.get().x }, { translateY: pointer.get().y }],
  }));
  return (
    <Animated.View style={[styles.preview, followPointer]}>
      {draggedName && (
        <DecorationPicture name={draggedName} width={sizes.tile} height={sizes.tile} />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  preview: { position: 'absolute', left: -sizes.tile / 2, top: -sizes.tile, pointerEvents: 'none' },
});
