import Svg, { Circle, G, Rect } from 'react-native-svg';

import { sizes } from '@/design';

import { palette } from './palette';

/** A horizontal bone, 28 units long, centered on the origin. */
export function BoneShape({ color = palette.amber }: { color?: string }) {
  return (
    <G fill={color}>
      <Rect x={-10} y={-3} width={20} height={6} />
      <Circle cx={-10} cy={-3.2} r={4} />
      <Circle cx={-10} cy={3.2} r={4} />
      <Circle cx={10} cy={-3.2} r={4} />
      <Circle cx={10} cy={3.2} r={4} />
    </G>
  );
}

/** The symbol of the bone currency. */
export function BoneIcon({ size = sizes.icon }: { size?: number }) {
  return (
    <Svg width={size} height={size} viewBox="-14.5 -14.5 29 29" aria-hidden>
      <G transform="rotate(-35)">
        <BoneShape />
      </G>
    </Svg>
  );
}
