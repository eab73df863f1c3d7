// Scenery elements. Each stands on the origin, or is centered on it if it is in the sky.
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { palette } from './palette';

const PETAL_ANGLES = [0, 72, 144, 216, 288];

export function GroundShadow({ radius }: { radius: number }) {
  return <Ellipse cy={1} rx={radius} ry={3 + radius / 12} fill={palette.shadow} opacity={0.1} />;
}

export function Sun() {
  return (
    <>
      <Circle r={40} fill={palette.lightHoney} opacity={0.5} />
      <Circle r={27} fill="#FFD76E" />
    </>
  );
}

export function Moon() {
  return (
    <>
      <Circle r={40} fill={palette.lightHoney} opacity={0.1} />
      <Path d="M2-25a25 25 0 1 0 22 32A20 20 0 0 1 2-25z" fill={palette.lightHoney} />
    </>
  );
}

export function Cloud({ color = palette.white }: { color?: string }) {
  return (
    <G fill={color}>
      <Rect x={-42} y={-2} width={84} height={22} rx={11} />
      <Circle cx={-14} cy={-2} r={17} />
      <Circle cx={11} cy={-1} r={13} />
    </G>
  );
}

export function AppleTree() {
  return (
    <>
      <GroundShadow radius={30} />
      <Rect x={-6} y={-46} width={12} height={48} rx={5} fill={palette.darkWood} />
      <Circle cx={-24} cy={-58} r={26} fill={palette.darkLeaf} />
      <Circle cx={24} cy={-60} r={27} fill={palette.darkLeaf} />
      <Circle cy={-82} r={33} fill={palette.leaf} />
      <G fill={palette.coral}>
        <Circle cx={-12} cy={-90} r={4} />
        <Circle cx={20} cy={-66} r={4} />
        <Circle cx={-26} cy={-58} r={4} />
      </G>
    </>
  );
}

export function Flower({ color = palette.white }: { color?: string }) {
  return (
    <G transform="translate(0 -12)">
      <Path d="M0 0v12" stroke={palette.darkLeaf} strokeWidth={2} strokeLinecap="round" />
      {PETAL_ANGLES.map((angle) => (
        <Circle key={angle} cy={-4.5} r={3.4} fill={color} transform={`rotate(${angle})`} />
      ))}
      <Circle r={2.6} fill={palette.honey} />
    </G>
  );
}

export function Ball() {
  return (
    <>
      <Circle r={15} fill={palette.coral} />
      <Path d="M-14.5 0q14.5 10.5 29 0" stroke={palette.white} strokeWidth={3.75} fill="none" />
    </>
  );
}

export function Heart({ color = palette.coral }: { color?: string }) {
  return <Path d="M0 10C-17-1-10-14 0-6c10-8 17 5 0 16z" fill={color} />;
}

export function Sparkle({ color = palette.honey }: { color?: string }) {
  return <Path d="M0-8q1 7 8 8-7 1-8 8-1-7-8-8 7-1 8-8z" fill={color} />;
}
