import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { CARE_OBJECT_SIZE, CARE_OBJECTS } from '@/components/illustrations';

import { sampleTrack } from './keyframes';
import type { ObjectTimeline } from './timelines';

const HALF_SIZE = CARE_OBJECT_SIZE / 2;
const VIEW_BOX = `${-HALF_SIZE} ${-HALF_SIZE} ${CARE_OBJECT_SIZE} ${CARE_OBJECT_SIZE}`;

interface AnimatedObjectProps {
  timeline: ObjectTimeline;
  progress: SharedValue<number>;
  unit: number;
}

export function AnimatedObject({ timeline, progress, unit }: AnimatedObjectProps) {
  const Shape = CARE_OBJECTS[timeline.name];
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: (sampleTrack(timeline.x, progress.get(), 0) - HALF_SIZE) * unit },
      { translateY: (sampleTrack(timeline.y, progress.get(), 0) - HALF_SIZE) * unit },
      { rotate: `${sampleTrack(timeline.rotation, progress.get(), 0)}deg` },
      { scale: sampleTrack(timeline.scale, progress.get(), 1) },
    ],
  }));
  return (
    <Animated.View
      style={[{ position: 'absolute', zIndex: timeline.isBehindDog ? -1 : 1 }, animatedStyle]}
    >
      <Svg width={CARE_OBJECT_SIZE * unit} height={CARE_OBJECT_SIZE * unit} viewBox={VIEW_BOX}>
        <Shape />
      </Svg>
    </Animated.View>
  );
}
