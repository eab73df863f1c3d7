import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { useTheme } from '@/design';

import { DogFigure } from './Dog';
import { BACKDROP_WIDTH, MeadowBackdrop } from './MeadowBackdrop';
import { AppleTree } from './Scenery';

const FOREGROUND_HEIGHT = 290;
const GROUND_HEIGHT = 215;
/** The lowest height, in backdrop units, at which the dogs are drawn at full size. */
const FULL_SIZE_HEIGHT = 420;

/**
 * Three dogs in the meadow, filling the size that `style` gives it; night in the dark theme.
 * The bottom 28 points are spare for a panel that overlaps it. `children` are drawn on top.
 */
export function SignInHero({
  style,
  children,
}: PropsWithChildren<{ style: StyleProp<ViewStyle> }>) {
  const { isDark } = useTheme();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const scale = Math.min(width / BACKDROP_WIDTH, height / FULL_SIZE_HEIGHT);
  return (
    <View style={[styles.hero, style]} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      {scale > 0 && (
        <>
          <MeadowBackdrop
            width={width}
            height={height}
            horizonY={height - GROUND_HEIGHT * scale}
            phase={isDark ? 'night' : 'day'}
          />
          <Svg
            aria-hidden
            width={width}
            height={FOREGROUND_HEIGHT * scale}
            viewBox={`0 0 ${BACKDROP_WIDTH} ${FOREGROUND_HEIGHT}`}
            style={styles.foreground}
          >
            <G transform="translate(46 130) scale(0.9)">
              <AppleTree />
            </G>
            <G transform="translate(28 72) scale(0.68)">
              <DogFigure appearance={{ coat: 'white', ears: 'fluffy' }} />
            </G>
            <G transform="translate(226 66) scale(0.72)">
              <DogFigure appearance={{ coat: 'red', ears: 'erect' }} />
            </G>
            <G transform="translate(99 52) scale(0.96)">
              <DogFigure />
            </G>
          </Svg>
        </>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { overflow: 'hidden' },
  foreground: { position: 'absolute', bottom: 0 },
});
