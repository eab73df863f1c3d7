import { useIsFocused } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { DogAppearance } from '@/components/illustrations';
import { opacity } from '@/design';
import type { DogMood } from '@/domain/meadowCare';
import { getDepthStyle, type SceneLayout } from '@/domain/meadowScene';

import { AnimatedObject } from './animation/AnimatedObject';
import { DogRig } from './animation/DogRig';
import { useDogAnimation, type ActivityRun } from './animation/useDogAnimation';
import { SpeechBubble } from './SpeechBubble';

const DRAWING_SIZE = 200;
const BASE_Y = 190;

interface SceneDogProps {
  layout: SceneLayout;
  name: string;
  appearance: DogAppearance;
  mood: DogMood;
  run: ActivityRun | null;
  speech: string;
  /** Fades the dog and lets touches reach the decorations behind it. */
  isFaded?: boolean;
  onPet: () => void;
}

export const SceneDog = memo(function SceneDog(props: SceneDogProps) {
  const { layout, name, appearance, mood, run, speech, isFaded, onPet } = props;
  const { t } = useTranslation('meadow');
  const { x, y, pose, progress, objects, expression } = useDogAnimation(mood, run, useIsFocused());
  const { unit } = layout;
  const size = DRAWING_SIZE * unit;
  const depthStyle = useAnimatedStyle(() => getDepthStyle(layout, { x: x.get(), y: y.get() }));

  return (
    <Animated.View
      style={[
        styles.dog,
        { width: size, height: size, left: -size / 2, top: -BASE_Y * unit },
        { transformOrigin: [size / 2, BASE_Y * unit, 0] },
        isFaded && styles.faded,
        depthStyle,
      ]}
    >
      <View aria-hidden style={styles.drawing}>
        <DogRig
          pose={pose}
          unit={unit}
          appearance={appearance}
          expression={expression}
          hasLeash={run?.name === 'walk'}
        />
        {objects.map((timeline, index) => (
          <AnimatedObject
            key={`${run?.name ?? mood}-${index}`}
            timeline={timeline}
            progress={progress}
            unit={unit}
          />
        ))}
      </View>
      {!isFaded && (
        <Pressable
          role="button"
          aria-label={t('pet', { name })}
          onPress={onPet}
          style={styles.target}
        />
      )}
      {!isFaded && <SpeechBubble text={speech} pose={pose} unit={unit} />}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  dog: { position: 'absolute', pointerEvents: 'box-none' },
  faded: { opacity: opacity.disabled },
  drawing: { flex: 1, zIndex: 0, pointerEvents: 'none' },
  target: { position: 'absolute', top: '12%', bottom: '4%', left: '20%', right: '20%' },
});
