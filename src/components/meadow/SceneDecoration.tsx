import { memo, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  DECORATION_ARTWORKS,
  DECORATION_BASE_HEIGHT,
  DecorationPicture,
} from '@/components/illustrations';
import { Touchable } from '@/components/ui';
import { createThemedStyles, radius, sizes, spacing } from '@/design';
import { clampPosition, getDepthStyle, type SceneLayout } from '@/domain/meadowScene';
import type { DecorationPosition } from '@/network/generated';

import type { DrawnDecoration } from './drawnDecorations';

/** Still a full touch target at the back of the scene, where decorations are drawn smaller. */
const MIN_TARGET_SIZE = sizes.control;

interface SceneDecorationProps {
  layout: SceneLayout;
  decoration: DrawnDecoration;
  position: DecorationPosition;
  isSelected: boolean;
  onSelect: (decorationId: string) => void;
  onMove: (decorationId: string, position: DecorationPosition) => void;
}

export const SceneDecoration = memo(function SceneDecoration(props: SceneDecorationProps) {
  const { layout, decoration, isSelected, onSelect, onMove } = props;
  const { id, name } = decoration;
  const { x, y } = props.position;
  const { t } = useTranslation('meadow');
  const styles = useStyles();
  const { isFlat, ...artwork } = DECORATION_ARTWORKS[name];
  const width = artwork.width * layout.unit;
  const baseY = artwork.height * layout.unit;
  const height = baseY + DECORATION_BASE_HEIGHT * layout.unit;
  // `hitSlop` would not do: it neither extends past the parent view nor applies to the drag.
  const padding = Math.max(0, Math.ceil((MIN_TARGET_SIZE - Math.min(width, height)) / 2));
  const origin = { x: padding + width / 2, y: padding + baseY };

  const position = useSharedValue({ x, y });
  useEffect(() => position.set({ x, y }), [position, x, y]);

  const drag = Gesture.Pan()
    .minDistance(spacing.xs)
    .onUpdate(({ translationX, translationY }) => {
      const { ground } = layout;
      position.set(
        clampPosition({ x: x + translationX / ground.width, y: y + translationY / ground.height }),
      );
    })
    .onEnd(() => scheduleOnRN(onMove, id, position.get()));
  const depthStyle = useAnimatedStyle(() => getDepthStyle(layout, position.get(), isFlat));

  return (
    <GestureDetector gesture={drag}>
      <Animated.View
        style={[
          styles.decoration,
          { left: -origin.x, top: -origin.y, transformOrigin: [origin.x, origin.y, 0] },
          depthStyle,
        ]}
      >
        <Touchable
          aria-label={t(`decorations.${name}`)}
          onPress={() => onSelect(id)}
          style={[{ padding }, isSelected && styles.selected]}
        >
          <DecorationPicture name={name} width={width} height={height} />
        </Touchable>
      </Animated.View>
    </GestureDetector>
  );
});

const useStyles = createThemedStyles((colors) => ({
  decoration: { position: 'absolute' },
  selected: {
    borderRadius: radius.chip,
    outlineWidth: sizes.selectedBorder,
    outlineStyle: 'dashed',
    outlineColor: colors.onHero,
    outlineOffset: spacing.xxs,
    backgroundColor: colors.heroTint,
  },
}));
