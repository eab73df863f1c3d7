// Each decoration stands on the origin.
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { BoneShape } from '../Bone';
import { palette } from '../palette';
import { Flower, GroundShadow, Heart } from '../Scenery';

const {
  bark,
  coral,
  cream,
  darkStone,
  darkWood,
  honey,
  lightTeal,
  stone,
  teal,
  water,
  white,
  wood,
} = palette;
const LINE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

export function Signpost() {
  return (
    <>
      <GroundShadow radius={16} />
      <Rect x={-3.5} y={-68} width={7} height={69} rx={3} fill={darkWood} />
      <Path d="M-20-62h38l9 10-9 10h-38q-3 0-3-3v-14q0-3 3-3z" fill={cream} />
      <Path d="M18-37h-34l-8 8 8 8h34q3 0 3-3v-10q0-3-3-3z" fill={wood} />
      <G transform="translate(0 -52) scale(0.8)">
        <BoneShape />
      </G>
      <G transform="translate(0 -30) scale(0.5)">
        <Heart color={cream} />
      </G>
      <G transform="translate(12 2) scale(0.8)">
        <Flower />
      </G>
    </>
  );
}

function ClayJar({ color, transform }: { color: string; transform: string }) {
  return (
    <G transform={transform}>
      <Path d="M-13-42h26C30-32 24-10 13 0h-26c-11-10-17-32 0-42z" fill={color} />
      <Path d="M-19-26q5-5 10 0t9.5 0 9.5 0 9 0" stroke={wood} strokeWidth={1.8} {...LINE} />
      <Path
        d="M-17-41l3-8h28l3 8z"
        fill={darkWood}
        stroke={darkWood}
        strokeWidth={3}
        strokeLinejoin="round"
      />
    </G>
  );
}

export function ClayJars() {
  return (
    <>
      <GroundShadow radius={42} />
      <Rect x={-42} y={-8} width={84} height={10} rx={5} fill={stone} />
      <ClayJar color={bark} transform="translate(-2 -7)" />
      <ClayJar color="#A9613C" transform="translate(27 -5) scale(0.66)" />
      <ClayJar color="#A9613C" transform="translate(-28 -4) scale(0.48)" />
    </>
  );
}

export function Lantern() {
  return (
    <>
      <GroundShadow radius={16} />
      <Circle cy={-80} r={25} fill={palette.lightHoney} opacity={0.45} />
      <Path d="M0-4v-62" stroke={teal} strokeWidth={5} />
      <Path d="M-10 1q0-12 10-12T10 1z" fill={teal} />
      <Path d="M-12-91h24L8-68H-8z" fill={honey} />
      <Ellipse cy={-79} rx={4} ry={6} fill={cream} />
      <Path
        d="M-15-91l15-10 15 10zM-9-67H9"
        fill={teal}
        stroke={teal}
        strokeWidth={4}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
    </>
  );
}

export function Bench() {
  return (
    <>
      <GroundShadow radius={46} />
      <Path d="M-32 0v-50M32 0v-50" stroke={teal} strokeWidth={5} {...LINE} />
      <Path d="M-38-47h76M-38-35h76" stroke={wood} strokeWidth={9} {...LINE} />
      <Path d="M-42-20h84" stroke={darkWood} strokeWidth={9} {...LINE} />
      <G transform="translate(20 -35) rotate(10)">
        <Rect x={-11} y={-10} width={22} height={20} rx={6} fill={cream} />
        <G transform="scale(0.5)">
          <Heart />
        </G>
      </G>
    </>
  );
}

export function DogHouse() {
  return (
    <>
      <GroundShadow radius={52} />
      <Path d="M-40 0v-50L0-84l40 34V0z" fill={cream} />
      <Path d="M-50-46 0-88l50 42" stroke={coral} strokeWidth={14} {...LINE} />
      <Path d="M-17 0v-24a17 17 0 0 1 34 0V0z" fill={bark} />
      <G transform="translate(0 -54) scale(0.8)">
        <BoneShape />
      </G>
    </>
  );
}

export function Tent() {
  return (
    <>
      <GroundShadow radius={52} />
      <Path d="M-8-80l18-22M8-80l-18-22" stroke={darkWood} strokeWidth={4} {...LINE} />
      <Path
        d="M0-88L47-2h-94z"
        fill={cream}
        stroke={cream}
        strokeWidth={6}
        strokeLinejoin="round"
      />
      <Path d="M-44-14h88l4 7h-96z" fill={lightTeal} />
      <Path d="M0-52C4-28 12-10 22 1h-44C-12-10-4-28 0-52z" fill={teal} />
      <Path d="M0-52C4-28 12-10 22 1l8-20C16-24 7-36 0-52z" fill={honey} />
      <Path d="M-18-62l11 3-7 8zM-6-59H6l-6 10z" fill={coral} />
      <Path d="M18-62L7-59l7 8z" fill={palette.violet} />
      <Ellipse cy={-2} rx={12} ry={4} fill={coral} />
    </>
  );
}

export function Fountain() {
  return (
    <>
      <GroundShadow radius={52} />
      <Path d="M-50-22h100L46-6C30 5-30 5-46-6z" fill={darkStone} />
      <Ellipse cy={-22} rx={51} ry={13} fill={stone} />
      <Ellipse cy={-22} rx={43} ry={9} fill={water} />
      <Path d="M-5-52H5l4 30q-9 4-18 0z" fill={cream} />
      <Path d="M-25-58h50c-4 17-46 17-50 0z" fill={stone} />
      <Ellipse cy={-58} rx={25} ry={5} fill={water} />
      <Path
        d="M0-58c0-34-20-34-22-12M0-58c0-34 20-34 22-12M-25-56q-9 10-9 32M25-56q9 10 9 32"
        stroke={palette.lightWater}
        strokeWidth={3.6}
        {...LINE}
      />
      <Path d="M0-92h.1M-30-80h.1M30-80h.1" stroke={white} strokeWidth={5} {...LINE} />
    </>
  );
}

export function Pavilion() {
  return (
    <>
      <GroundShadow radius={62} />
      <Rect x={-56} y={-12} width={112} height={13} rx={4} fill={stone} />
      <Path d="M-16-18v-52M16-18v-52" stroke={bark} strokeWidth={5} />
      <Path d="M-42-34h84M-32-34v14M-24-34v14M24-34v14M32-34v14" stroke={wood} strokeWidth={3} />
      <Path d="M-42-16v-56M42-16v-56" stroke={palette.darkCoral} strokeWidth={7} />
      <Rect x={-50} y={-21} width={100} height={9} rx={3} fill={darkWood} />
      <Rect x={-14} y={-7} width={28} height={9} rx={3} fill={darkStone} />
      <Rect x={-50} y={-76} width={100} height={11} rx={3} fill={lightTeal} />
      <Path d="M-42-69h84" stroke={honey} strokeWidth={3.4} strokeDasharray="0.1 10.4" {...LINE} />
      <Path
        d="M0-116c14 20 40 32 70 26-6 12-24 17-70 17s-64-5-70-17c30 6 56-6 70-26z"
        fill={palette.slate}
      />
      <Path
        d="M-4-104q-10 18-30 26M4-104q10 18 30 26M-1-100l-10 23M1-100l10 23"
        stroke={darkStone}
        strokeWidth={1.8}
        {...LINE}
      />
      <Circle cy={-118} r={5.5} fill={honey} />
    </>
  );
}

export function Windmill() {
  return (
    <>
      <GroundShadow radius={38} />
      <Path d="M-19-84h38L31 0h-62z" fill={cream} />
      <Path d="M-30-9h60l1 9h-62z" fill={palette.sand} />
      <Path d="M-23-82c0-34 46-34 46 0z" fill={lightTeal} />
      <Path d="M-9 0v-16a9 9 0 0 1 18 0V0z" fill={bark} />
      <Circle cy={-42} r={6} fill={water} />
      <G transform="translate(0 -90)">
        {[40, 130, 220, 310].map((angle) => (
          <G key={angle} transform={`rotate(${angle})`}>
            <Rect y={-52} width={15} height={38} rx={3} fill={coral} />
            <Path d="M0-40h15M0-27h15" stroke={white} strokeWidth={2} />
            <Path d="M0 0v-52" stroke={darkWood} strokeWidth={3.6} {...LINE} />
          </G>
        ))}
        <Circle r={5.5} fill={honey} />
      </G>
    </>
  );
}
