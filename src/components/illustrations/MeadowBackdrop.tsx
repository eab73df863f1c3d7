import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { palette } from './palette';
import { Cloud, Flower, Moon, Sparkle, Sun } from './Scenery';

/** The width of the backdrop's coordinate space. */
export const BACKDROP_WIDTH = 390;

// prettier-ignore
const SKY_COLORS = {
  dawn: { sky: ['#C5D3F5', '#FFE3C9'], hill: '#C4E0B4', fence: '#FFF9EE', far: '#9FD39A', near: '#8CC88C' },
  day: { sky: ['#A9DFF0', '#F0FAF3'], hill: '#B8E3B4', fence: '#FFF9EE', far: '#94D397', near: '#83C98A' },
  dusk: { sky: ['#B9A3E3', '#FFC59B'], hill: '#AFC596', fence: '#FFEBD6', far: '#8FBE86', near: '#7BB27C' },
  night: { sky: ['#101F45', '#35578A'], hill: '#35686B', fence: '#A9C0CB', far: '#468570', near: '#3C7A66' },
} as const;

export type SkyPhase = keyof typeof SKY_COLORS;

/** Height of the sun or moon, as a share of the sky's height from the top. */
const SUN_POSITIONS = { dawn: [90, 0.72], day: [318, 0.56], dusk: [310, 0.72], night: [312, 0.55] };
// prettier-ignore
const STAR_POSITIONS = [[30, 0.42], [92, 0.66], [150, 0.36], [178, 0.14], [226, 0.5], [262, 0.7], [368, 0.4]];
// prettier-ignore
const GRASS_POSITIONS = [[110, 0.16], [250, 0.24], [70, 0.62], [352, 0.74], [150, 0.9], [290, 0.52]];
const FENCE_POSTS_X = Array.from({ length: 15 }, (_, index) => 2 + index * 26);

interface MeadowBackdropProps {
  width: number;
  height: number;
  /** The y of the foot of the fence, in points. */
  horizonY: number;
  phase?: SkyPhase;
}

function Sky({ phase, skyHeight }: { phase: SkyPhase; skyHeight: number }) {
  const [sunX, sunShare = 0] = SUN_POSITIONS[phase];
  const isNight = phase === 'night';
  return (
    <>
      {isNight &&
        STAR_POSITIONS.map(([x, share = 0], index) => (
          <G key={x} transform={`translate(${x} ${share * skyHeight})`}>
            {index % 2 ? (
              <Circle r={1.6} fill={palette.white} />
            ) : (
              <Sparkle color={palette.lightHoney} />
            )}
          </G>
        ))}
      <G transform={`translate(${sunX} ${sunShare * skyHeight})`}>{isNight ? <Moon /> : <Sun />}</G>
      <G opacity={isNight ? 0.12 : 0.92}>
        <G transform={`translate(66 ${0.52 * skyHeight}) scale(0.95)`}>
          <Cloud />
        </G>
        <G transform={`translate(225 ${0.65 * skyHeight}) scale(0.6)`}>
          <Cloud />
        </G>
      </G>
    </>
  );
}

export const MeadowBackdrop = memo(function MeadowBackdrop(props: MeadowBackdropProps) {
  const { width, height, horizonY, phase = 'day' } = props;
  const colors = SKY_COLORS[phase];
  const scale = width / BACKDROP_WIDTH;
  const skyHeight = horizonY / scale;
  const groundHeight = (height - horizonY) / scale;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <LinearGradient colors={colors.sky} style={{ height: horizonY }} />
      <Svg
        width={width}
        height={height}
        viewBox={`0 0 ${BACKDROP_WIDTH} ${height / scale}`}
        style={StyleSheet.absoluteFill}
      >
        <Sky phase={phase} skyHeight={skyHeight} />
        <G transform={`translate(0 ${skyHeight})`}>
          <Path d="M0-36q80-62 180-14t210-22V20H0z" fill={colors.hill} />
          <G fill={colors.fence}>
            <Rect y={-24} width={BACKDROP_WIDTH} height={5} />
            <Rect y={-12} width={BACKDROP_WIDTH} height={5} />
            {FENCE_POSTS_X.map((x) => (
              <Rect key={x} x={x} y={-34} width={11} height={36} rx={5} />
            ))}
          </G>
          <Path d={`M0 0q200-16 390 0V${groundHeight}H0z`} fill={colors.far} />
          <Path d={`M0 ${0.4 * groundHeight}q170-60 390-6V${groundHeight}H0z`} fill={colors.near} />
          {GRASS_POSITIONS.map(([x, share = 0]) => (
            <Path
              key={x}
              d={`M${x} ${share * groundHeight}l-3-6m6 6v-8m3 8l3-6`}
              stroke={palette.darkLeaf}
              strokeWidth={1.8}
              strokeLinecap="round"
              opacity={0.45}
            />
          ))}
          <G transform={`translate(28 ${0.42 * groundHeight})`}>
            <Flower />
            <G transform="translate(20 16)">
              <Flower color={palette.pink} />
            </G>
            <G transform="translate(330 14)">
              <Flower />
            </G>
          </G>
        </G>
      </Svg>
    </View>
  );
});
