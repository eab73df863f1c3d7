// Each decoration stands on the origin.
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { palette } from '../palette';
import { GroundShadow } from '../Scenery';

const { amber, bark, blossom, coral, cream, darkLeaf, honey, leaf, violet, water, white } = palette;
const SUNFLOWER_PETAL_ANGLES = Array.from({ length: 12 }, (_, index) => index * 30);

function Tulip({ color, transform }: { color: string; transform?: string }) {
  return (
    <G transform={transform}>
      <Path d="M0 0v-28" stroke={darkLeaf} strokeWidth={2.6} strokeLinecap="round" />
      <Path d="M0-1c-8-2-11-10-10-18 6 3 10 9 10 18zM0-4c7-2 10-8 9-15-6 3-9 8-9 15z" fill={leaf} />
      <Path d="M-8-42l4 4 4-6 4 6 4-4c2 10-1 17-8 17s-10-7-8-17z" fill={color} />
    </G>
  );
}

export function Tulips() {
  return (
    <>
      <GroundShadow radius={24} />
      <Tulip color={honey} transform="translate(-13 0) rotate(-12) scale(0.85)" />
      <Tulip color={violet} transform="translate(13 0) rotate(12) scale(0.85)" />
      <Tulip color={coral} />
    </>
  );
}

function Mushroom({ color, transform }: { color: string; transform: string }) {
  return (
    <G transform={transform}>
      <Path d="M-5-18H5L7-3q0 3-7 3t-7-3z" fill={cream} />
      <Path d="M-18-19c0-22 36-22 36 0q0 4-18 4t-18-4z" fill={color} />
      <G fill={white}>
        <Circle cx={-8} cy={-24} r={3} />
        <Circle cx={3} cy={-29} r={2.4} />
        <Circle cx={10} cy={-21} r={2.6} />
      </G>
    </G>
  );
}

export function Mushrooms() {
  return (
    <>
      <GroundShadow radius={24} />
      <Mushroom color={coral} transform="translate(-7 0) rotate(-4)" />
      <Mushroom color={amber} transform="translate(15 2) rotate(10) scale(0.6)" />
    </>
  );
}

function Sunflower({ transform }: { transform: string }) {
  return (
    <G transform={transform}>
      <Path d="M0 0v-58" stroke={darkLeaf} strokeWidth={3.4} strokeLinecap="round" />
      <Path
        d="M0-16c-11 1-17-6-17-14 10-1 16 5 17 14zM0-26c10 1 15-5 15-13-9 0-14 5-15 13z"
        fill={leaf}
      />
      <G transform="translate(0 -64)">
        {SUNFLOWER_PETAL_ANGLES.map((angle) => (
          <Ellipse key={angle} cy={-13} rx={4} ry={7} fill={honey} transform={`rotate(${angle})`} />
        ))}
        <Circle r={9.5} fill={bark} />
        <Circle cx={-2.5} cy={-2.5} r={3} fill={palette.darkWood} />
      </G>
    </G>
  );
}

export function Sunflowers() {
  return (
    <>
      <GroundShadow radius={24} />
      <Sunflower transform="translate(-8 0) rotate(-4)" />
      <Sunflower transform="translate(12 1) rotate(9) scale(0.7)" />
    </>
  );
}

export function CherryTree() {
  return (
    <>
      <GroundShadow radius={36} />
      <Path d="M-9 1c4-20 4-34-14-58l8-5L1-42l14-24 8 5C8-38 6-20 10 1z" fill={bark} />
      <G fill="#FFA3BA">
        <Circle cx={-35} cy={-72} r={24} />
        <Circle cx={36} cy={-74} r={24} />
        <Circle cy={-78} r={24} />
      </G>
      <G fill={blossom}>
        <Circle cx={-22} cy={-96} r={26} />
        <Circle cx={22} cy={-98} r={26} />
        <Circle cy={-110} r={23} />
      </G>
      <Path
        d="M-24-100h.1M6-116h.1M28-92h.1M-40-70h.1M-2-84h.1M44-68h.1"
        stroke={white}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Path
        d="M-34-34l3 2M38-26l2-3M-22 2h3M22 3h3"
        stroke={blossom}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </>
  );
}

export function Pond() {
  return (
    <>
      <Ellipse cy={-18} rx={56} ry={21} fill={palette.lightWater} />
      <Ellipse cy={-18} rx={48} ry={16} fill={water} />
      <Path d="M-14-21l11 3a12 5.5 0 1 1 1-5z" fill={leaf} />
      <Path d="M-18-22q-7-2-7-8 5 1 5 3 0-4 2-6 2 2 2 6 0-2 5-3 0 6-7 8z" fill={blossom} />
      <Path d="M12-13q9-8 18-1l6-4v9l-6-3q-9 6-18-1z" fill={coral} />
      <Path d="M12-25h14M-30-11h10" stroke={white} strokeWidth={2} strokeLinecap="round" />
      <Path d="M44-24l2-22m4 24l4-16" stroke={darkLeaf} strokeWidth={2} strokeLinecap="round" />
      <Path d="M45.6-42l.6-8m7 15l1.6-7" stroke={bark} strokeWidth={4.6} strokeLinecap="round" />
      <Ellipse cx={-44} cy={-5} rx={9} ry={6} fill={palette.stone} />
      <Ellipse cx={-33} cy={-1} rx={6} ry={4} fill={palette.darkStone} />
    </>
  );
}

export function Snowman() {
  return (
    <>
      <GroundShadow radius={26} />
      <Path
        d="M-20-30l-14-12m6 6l-7 1M20-30l14-12m-6 6l7 1"
        stroke={bark}
        strokeWidth={2.6}
        strokeLinecap="round"
      />
      <Circle cy={-22} r={24} fill={palette.lightWater} />
      <Circle cx={-2} cy={-24} r={21.5} fill={white} />
      <Circle cy={-56} r={17} fill={white} />
      <Path
        d="M-14-43q14 6 28 0m-6 3l2 13"
        stroke={coral}
        strokeWidth={6}
        strokeLinecap="round"
        fill="none"
      />
      <Path d="M-16-64c2-18 30-18 32 0q-16-5-32 0z" fill={palette.lightTeal} />
      <Circle cy={-79} r={4.5} fill={honey} />
      <Path
        d="M-6-58h.1M6-58h.1M-2-27h.1M-2-17h.1"
        stroke={palette.ink}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Path d="M-1-55l11 3-11 2z" fill={amber} />
    </>
  );
}
