// Objects that appear in the Meadow's animations, each centered on the origin.
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { BoneShape } from './Bone';
import { palette } from './palette';
import { Ball, Heart, Sparkle } from './Scenery';

/** Every care object fits a square of this many units. */
export const CARE_OBJECT_SIZE = 80;

const KIBBLE_PATH = 'M-18 2h.1M-7-3h.1M5-4h.1M16 0h.1M-1 4h.1M-2-11h.1';

function Bowl() {
  return (
    <>
      <Ellipse cy={15} rx={38} ry={5} fill={palette.shadow} opacity={0.12} />
      <Path d="M-28-9h56l8 20q1 5-5 5h-62q-6 0-5-5z" fill={palette.coral} />
      <Path d="M-28-9h56" stroke={palette.darkCoral} strokeWidth={7} strokeLinecap="round" />
      <G transform="translate(0 5) scale(0.8)">
        <BoneShape color={palette.cream} />
      </G>
    </>
  );
}

function Kibble() {
  return (
    <>
      <Path d="M-26 10c2-30 50-30 52 0z" fill={palette.darkWood} />
      <Path d={KIBBLE_PATH} stroke={palette.wood} strokeWidth={8} strokeLinecap="round" />
    </>
  );
}

function Crumb() {
  return <Circle r={3.5} fill={palette.darkWood} />;
}

function Biscuit() {
  return (
    <G transform="scale(1.5)">
      <BoneShape color={palette.wood} />
      <Path
        d="M-5 0h.1M0 0h.1M5 0h.1"
        stroke={palette.bark}
        strokeWidth={1.8}
        strokeLinecap="round"
      />
    </G>
  );
}

function PawPrint() {
  return (
    <G fill={palette.cream}>
      <Ellipse cy={3} rx={7} ry={5} />
      <Path
        d="M-8-3h.1M-3-7h.1M3-7h.1M8-3h.1"
        stroke={palette.cream}
        strokeWidth={5}
        strokeLinecap="round"
      />
    </G>
  );
}

function Butterfly() {
  return (
    <>
      <Path
        d="M0 0C-6-20-24-14-16 0c-6 12 10 18 16 0zM0 0C6-20 24-14 16 0c6 12-10 18-16 0z"
        fill={palette.violet}
      />
      <Path
        d="M-11-6h.1M11-6h.1"
        stroke={palette.lightHoney}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Path d="M0-7V7" stroke={palette.teal} strokeWidth={3.4} strokeLinecap="round" />
    </>
  );
}

function Snore() {
  return (
    <Path
      d="M-7-8H7L-7 8H7"
      fill="none"
      stroke={palette.white}
      strokeWidth={4}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

export const CARE_OBJECTS = {
  ball: Ball,
  biscuit: Biscuit,
  bowl: Bowl,
  butterfly: Butterfly,
  crumb: Crumb,
  heart: Heart,
  kibble: Kibble,
  pawPrint: PawPrint,
  snore: Snore,
  sparkle: Sparkle,
};

export type CareObjectName = keyof typeof CARE_OBJECTS;

/** Drawn in the dog's coordinate space. */
export function DogLeash() {
  return (
    <G fill="none" stroke={palette.darkCoral} strokeWidth={4} strokeLinecap="round">
      <Path d="M72 128C44 150 16 128 14 70" />
      <Path d="M14 70c-16-26 14-34 0 0z" />
    </G>
  );
}
