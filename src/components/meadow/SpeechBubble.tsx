import { View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { Text } from '@/components/ui';
import { createThemedStyles, radius, spacing } from '@/design';

import type { DogPose } from './animation/useDogAnimation';

/** From the ground to the top of the ears, in drawing units. */
const DOG_HEIGHT = 175;
const MAX_FONT_SCALE = 1.4;

interface SpeechBubbleProps {
  text: string;
  pose: DerivedValue<DogPose>;
  unit: number;
}

/** Follows the top of the dog's head. */
export function SpeechBubble({ text, pose, unit }: SpeechBubbleProps) {
  const styles = useStyles();
  const followHead = useAnimatedStyle(() => {
    const { x, y, hop, growth, speechLift } = pose.get();
    const offsetY = y - hop - speechLift - growth * DOG_HEIGHT;
    return { transform: [{ translateX: x * unit }, { translateY: offsetY * unit }] };
  });
  return (
    <Animated.View style={[styles.speech, followHead]}>
      <View style={styles.bubble}>
        <Text variant="bodyStrong" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {text}
        </Text>
      </View>
      <View style={styles.tip} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  speech: {
    position: 'absolute',
    bottom: '94%',
    left: -spacing.xxl,
    right: -spacing.xxl,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  bubble: {
    zIndex: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  tip: {
    width: spacing.md,
    height: spacing.md,
    marginTop: -spacing.sm,
    backgroundColor: colors.surface,
    transform: [{ rotate: '45deg' }],
  },
}));
