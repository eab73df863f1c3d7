import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { sizes, useTheme } from '@/design';

import { DogFigure } from './Dog';
import type { DogExpression } from './DogFace';
import { palette, type DogAppearance } from './palette';
import { Ball, Cloud, Heart, Sparkle } from './Scenery';

const { amber, coral, cream, darkStone, honey, leaf, lightTeal, lightWater, white } = palette;
const LINE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

const CREAM_DOG: DogAppearance = { coat: 'cream', ears: 'fluffy' };
const RED_DOG: DogAppearance = { coat: 'red', ears: 'erect' };

interface Picture {
  expression: DogExpression;
  appearance?: DogAppearance;
  /** An object of about 60 × 60 units, centered on the origin. */
  object: ReactNode;
}

// prettier-ignore
const PICTURES = {
  dog: { expression: 'happy', object: <G transform="translate(0 92)"><Ball /></G> },
  family: { expression: 'joyful', object: <G transform="scale(2.4)"><Heart /></G> },
  photos: { expression: 'happy', object: <>
    <Rect x={-13} y={-27} width={26} height={14} rx={5} fill={lightTeal} />
    <Rect x={-30} y={-19} width={60} height={43} rx={10} fill={lightTeal} />
    <Circle cy={3} r={14} fill={lightWater} /><Circle cy={3} r={8} fill={palette.teal} />
    <Circle cx={21} cy={-10} r={3} fill={honey} />
  </> },
  calendar: { expression: 'happy', appearance: RED_DOG, object: <>
    <Rect x={-27} y={-24} width={54} height={52} rx={9} fill={white} stroke={coral} strokeWidth={3} />
    <Path d="M-27-8v-7a9 9 0 0 1 9-9h36a9 9 0 0 1 9 9v7z" fill={coral} />
    <Path d="M-13-30v10m26-10v10" stroke={lightTeal} strokeWidth={5} {...LINE} />
    <G transform="translate(0 9)"><Heart color={honey} /></G>
  </> },
  diary: { expression: 'calm', object: <>
    <Rect x={-23} y={-29} width={48} height={58} rx={7} fill={leaf} />
    <Path d="M-13-29v58" stroke={palette.darkLeaf} strokeWidth={4} />
    <Rect x={-6} y={-17} width={24} height={14} rx={4} fill={cream} />
    <Path d="M8 20h10v18l-5-5-5 5z" fill={coral} />
  </> },
  chat: { expression: 'happy', appearance: CREAM_DOG, object: <>
    <Path d="M-14-24h28a16 16 0 0 1 16 16v8a16 16 0 0 1-16 16H-8l-16 12 2-14A16 16 0 0 1-30 0v-8a16 16 0 0 1 16-16z" fill={lightTeal} />
    <Path d="M-14-4h.1M0-4h.1M14-4h.1" stroke={white} strokeWidth={8} {...LINE} />
  </> },
  notifications: { expression: 'asleep', appearance: CREAM_DOG, object: <>
    <Circle cy={21} r={7} fill={amber} /><Circle cy={-26} r={4} fill={amber} />
    <Path d="M0-25c14 0 19 11 19 22 0 9 7 12 7 17q0 5-5 5h-42q-5 0-5-5c0-5 7-8 7-17 0-11 5-22 19-22z" fill={honey} />
  </> },
  shop: { expression: 'curious', appearance: RED_DOG, object: <>
    <Path d="M-11-10v-8a11 11 0 0 1 22 0v8" stroke={lightTeal} strokeWidth={4} {...LINE} />
    <Path d="M-21-13h42l5 35q0 7-7 7h-38q-7 0-7-7z" fill={coral} />
    <G transform="translate(0 8)"><Heart color={cream} /></G>
  </> },
  voucher: { expression: 'happy', object: <>
    <Path d="M-26-20h52q6 0 6 6v7a7 7 0 0 0 0 14v7q0 6-6 6h-52q-6 0-6-6V7a7 7 0 0 0 0-14v-7q0-6 6-6z" fill={honey} />
    <Path d="M13-14v30" stroke={cream} strokeWidth={3} strokeDasharray="3 6" {...LINE} />
    <G transform="translate(-7 0) scale(1.3)"><Sparkle color={white} /></G>
  </> },
  search: { expression: 'curious', object: <>
    <Path d="M9 9l17 17" stroke={palette.darkWood} strokeWidth={9} {...LINE} />
    <Circle cx={-5} cy={-5} r={20} fill={lightWater} stroke={lightTeal} strokeWidth={6} />
    <Path d="M-16-6a11 11 0 0 1 10-10" stroke={white} strokeWidth={4} {...LINE} />
  </> },
  done: { expression: 'joyful', appearance: RED_DOG, object: <>
    <Circle r={26} fill={leaf} /><Path d="M-11 1l8 8 15-17" stroke={white} strokeWidth={6} {...LINE} />
  </> },
  error: { expression: 'worried', object: <>
    <Circle r={25} fill={coral} /><Path d="M0-12V2m0 11v.1" stroke={white} strokeWidth={7} {...LINE} />
  </> },
  offline: { expression: 'asleep', object: <>
    <G transform="scale(0.8)"><Cloud color={darkStone} /></G>
    <Path d="M-20-22L20 22" stroke={coral} strokeWidth={5} {...LINE} />
  </> },
  lock: { expression: 'worried', appearance: CREAM_DOG, object: <>
    <Path d="M-13-4v-10a13 13 0 0 1 26 0v10" stroke={darkStone} strokeWidth={6} {...LINE} />
    <Rect x={-23} y={-7} width={46} height={36} rx={9} fill={honey} />
    <Path d="M0 7v8" stroke={palette.bark} strokeWidth={6} {...LINE} />
  </> },
} satisfies Record<string, Picture>;

export type EmptyPictureName = keyof typeof PICTURES;

interface EmptyPictureProps {
  name?: EmptyPictureName;
  /** The height; the picture is a quarter wider. */
  size?: number;
}

export function EmptyPicture({ name = 'dog', size = sizes.illustration }: EmptyPictureProps) {
  const { colors } = useTheme();
  const { object, ...dog }: Picture = PICTURES[name];
  return (
    <Svg width={size * 1.25} height={size} viewBox="0 0 250 200" aria-hidden>
      <Path
        d="M128 8c62-4 112 30 114 88s-40 98-112 98S10 168 10 108 62 12 128 8z"
        fill={colors.primaryTint}
      />
      <G transform="translate(34 52)">
        <Sparkle />
      </G>
      <G transform="translate(222 128) scale(0.7)">
        <Sparkle color={palette.water} />
      </G>
      <G transform="translate(22 18) scale(0.88)">
        <DogFigure {...dog} />
      </G>
      <G transform={name === 'dog' ? 'translate(196 78)' : 'translate(200 62) rotate(10)'}>
        {object}
      </G>
    </Svg>
  );
}
