// Each decoration stands on the origin.
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { BoneShape } from '../Bone';
import { palette } from '../palette';
import { Ball, GroundShadow } from '../Scenery';

const { amber, coral, cream, darkWood, honey, lightTeal, violet, water, white, wood } = palette;
const LINE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

export function ToyBall() {
  return (
    <>
      <GroundShadow radius={15} />
      <G transform="translate(0 -15)">
        <Ball />
      </G>
    </>
  );
}

export function RubberDuck() {
  return (
    <>
      <GroundShadow radius={19} />
      <Path d="M-22-24c6 5 14 5 22 3h14C24-10 16 1 0 1s-24-9-22-25z" fill={honey} />
      <Circle cx={7} cy={-29} r={12} fill={honey} />
      <Path d="M16-30q10-1 9 3t-9 3z" fill={coral} />
      <Path d="M-12-14q9 0 16-1c0 11-14 11-16 1z" fill={amber} />
      <Circle cx={10} cy={-32} r={2} fill={palette.ink} />
    </>
  );
}

export function Pinwheel() {
  return (
    <>
      <GroundShadow radius={11} />
      <Path d="M0 0v-52" stroke={cream} strokeWidth={3.6} {...LINE} />
      <G transform="translate(0 -54)">
        {[coral, honey, lightTeal, violet].map((color, index) => (
          <G key={color} transform={`rotate(${20 + index * 90})`}>
            <Path d="M0 0v-25c13 5 17 15 11 25z" fill={color} />
            <Path d="M0 0l12-12q2 6-1 12z" fill={white} opacity={0.35} />
          </G>
        ))}
        <Circle r={3.6} fill={white} />
      </G>
    </>
  );
}

export function ToyBox() {
  return (
    <>
      <GroundShadow radius={33} />
      <G transform="translate(-14 -38) rotate(-60) scale(1.1)">
        <BoneShape color={cream} />
      </G>
      <Circle cx={17} cy={-39} r={10} stroke={violet} strokeWidth={5} fill="none" />
      <Circle cx={1} cy={-34} r={10} fill={palette.lime} />
      <Path d="M-27-28h54L24-3q0 3-4 3h-40q-4 0-4-3z" fill={wood} />
      <Rect x={-30} y={-32} width={60} height={9} rx={4} fill={darkWood} />
      <G transform="translate(0 -11) scale(0.75)">
        <BoneShape color={cream} />
      </G>
    </>
  );
}

function Balloon({ color, transform }: { color: string; transform: string }) {
  return (
    <G transform={transform}>
      <Ellipse rx={14} ry={17} fill={color} />
      <Path d="M0 15l-3 5h6z" fill={color} />
      <Path d="M-8-4q0-6 5-8" stroke={white} strokeWidth={2.6} opacity={0.7} {...LINE} />
    </G>
  );
}

export function Balloons() {
  return (
    <>
      <GroundShadow radius={13} />
      <Path
        d="M0-8q-4-26-12-46M0-8q2-34 0-64M0-8q6-24 13-44"
        stroke={white}
        strokeWidth={1.3}
        {...LINE}
      />
      <Balloon color={honey} transform="translate(0 -90)" />
      <Balloon color={water} transform="translate(-17 -71) rotate(-14)" />
      <Balloon color={coral} transform="translate(17 -69) rotate(14)" />
      <Rect x={-8} y={-13} width={16} height={14} rx={3} fill={violet} />
      <Path d="M0-13V1" stroke={cream} strokeWidth={3} />
    </>
  );
}

export function AgilityHoop() {
  return (
    <>
      <GroundShadow radius={40} />
      <Path d="M-34 0v-72h68V0M-41 0h14M27 0h14" stroke={cream} strokeWidth={5} {...LINE} />
      <Path d="M-34-38h12M34-38H22M0-72v12" stroke={palette.teal} strokeWidth={2} />
      <Circle cy={-38} r={21} stroke={coral} strokeWidth={8} fill="none" />
      <Circle cy={-38} r={21} stroke={white} strokeWidth={8} strokeDasharray="11 11" fill="none" />
      <Path d="M34-72v-16" stroke={cream} strokeWidth={2.4} {...LINE} />
      <Path d="M33-89l-16 6 16 6z" fill={honey} />
    </>
  );
}

export function Slide() {
  return (
    <>
      <GroundShadow radius={54} />
      <Path
        d="M-46 0v-82M-20 0v-82M-46-13h26M-46-27h26M-46-41h26"
        stroke={cream}
        strokeWidth={4.6}
        {...LINE}
      />
      <Path d="M-20-55C8-55 10-5 50-5" stroke={amber} strokeWidth={12} {...LINE} />
      <Path d="M-20-60C10-60 12-10 50-10" stroke={honey} strokeWidth={6} {...LINE} />
      <Rect x={-51} y={-60} width={36} height={10} rx={4} fill={lightTeal} />
      <Path
        d="M-52-82l19-18 19 18z"
        fill={coral}
        stroke={coral}
        strokeWidth={6}
        strokeLinejoin="round"
      />
    </>
  );
}

export function PicnicBlanket() {
  return (
    <>
      <Path
        d="M-38-32h76L52 0H-52z"
        fill={white}
        stroke={white}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      <Path
        d="M-33-34h11L-30 2h-15zM-6-34H6L8 2H-8zM22-34h11L45 2H30zM-42-28h84l3 7h-90zM-49-13h98l3 8H-52z"
        fill={coral}
        opacity={0.55}
      />
      <Path d="M4-34c0-22 24-22 24 0" stroke={darkWood} strokeWidth={3} {...LINE} />
      <Path d="M0-34h32l-3 17q0 2-3 2H6q-3 0-3-2z" fill={wood} />
      <Rect x={-2} y={-37} width={36} height={6} rx={3} fill={darkWood} />
      <Path d="M-34-20a13 13 0 0 0 26 0z" fill={palette.darkLeaf} />
      <Path d="M-31-20a10 10 0 0 0 20 0z" fill={palette.darkCoral} />
      <Path d="M-25-17v1m4 1v1m4-3v1" stroke={palette.ink} strokeWidth={1.5} {...LINE} />
    </>
  );
}

export function Parasol() {
  return (
    <>
      <GroundShadow radius={44} />
      <Rect x={-30} y={-13} width={64} height={14} rx={7} fill={honey} />
      <Rect x={14} y={-20} width={22} height={11} rx={5.5} fill={cream} />
      <G transform="translate(-18 0) rotate(10)">
        <Path d="M0 0v-104" stroke={darkWood} strokeWidth={3.6} {...LINE} />
        <Path
          d="M-50-66c6-44 94-44 100 0q-10 7-20 0-10 7-20 0-10 7-20 0-10 7-20 0-10 7-20 0z"
          fill={lightTeal}
        />
        <Path
          d="M0-99c-16 3-27 16-30 33q10 7 20 0c1-14 4-26 10-33 6 7 9 19 10 33q10 7 20 0C27-82 16-96 0-99z"
          fill={white}
        />
      </G>
    </>
  );
}
