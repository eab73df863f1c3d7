// Each part is drawn in the same 200 × 200 coordinate space, so that parts can be layered.
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { COAT_COLORS, palette, type DogAppearance } from './palette';

export const DOG_VIEW_BOX = '0 0 200 200';

export type DogSide = 'left' | 'right';

interface DogPartProps {
  appearance: DogAppearance;
}

const MIRROR = 'translate(200 0) scale(-1 1)';
const CURL_COUNT = 14;
const CURL_ANGLES = Array.from({ length: CURL_COUNT }, (_, i) => (2 * Math.PI * i) / CURL_COUNT);

export function DogShadow() {
  return <Ellipse cx={100} cy={190} rx={58} ry={7} fill={palette.shadow} opacity={0.12} />;
}

export function DogTail({ appearance }: DogPartProps) {
  const { shade, fur } = COAT_COLORS[appearance.coat];
  return (
    <>
      <Path d="M136 168c22 2 36-14 33-34-1-7-10-7-12-1-3 11-10 17-23 18z" fill={shade} />
      {appearance.ears === 'fluffy' && <Circle cx={164} cy={134} r={11} fill={fur} />}
    </>
  );
}

export function DogTorso({ appearance }: DogPartProps) {
  const { fur, shade, marking } = COAT_COLORS[appearance.coat];
  return (
    <>
      <Ellipse cx={68} cy={168} rx={19} ry={20} fill={shade} />
      <Ellipse cx={132} cy={168} rx={19} ry={20} fill={shade} />
      <Ellipse cx={60} cy={184} rx={15} ry={7.5} fill={marking} />
      <Ellipse cx={140} cy={184} rx={15} ry={7.5} fill={marking} />
      <Path d="M72 116h56c8 18 10 44 4 64H68c-6-20-4-46 4-64z" fill={fur} />
      <Ellipse cx={100} cy={146} rx={17} ry={22} fill={marking} />
      <Path d="M100 160v22" stroke={shade} strokeWidth={3} strokeLinecap="round" />
    </>
  );
}

export function DogFrontLeg({ appearance, side }: DogPartProps & { side: DogSide }) {
  const { fur, marking } = COAT_COLORS[appearance.coat];
  return (
    <G transform={side === 'right' ? MIRROR : undefined}>
      <Rect x={76} y={150} width={21} height={39} rx={10.5} fill={fur} />
      <Ellipse cx={86.5} cy={184} rx={12} ry={7.5} fill={marking} />
    </G>
  );
}

export function DogBandana({ appearance }: DogPartProps) {
  const { bandana } = COAT_COLORS[appearance.coat];
  return (
    <>
      <Path d="M68 116c18 10 46 10 64 0l2 9-30 22c-2 2-6 2-8 0l-30-22z" fill={bandana} />
      <Circle cx={100} cy={139} r={3.5} fill={palette.honey} />
    </>
  );
}

/** A drop ear, which lies in front of the head. The other ear shapes are part of `DogHead`. */
export function DogDropEar({ appearance, side }: DogPartProps & { side: DogSide }) {
  if (appearance.ears !== 'drop') return null;
  return (
    <Path
      transform={side === 'right' ? MIRROR : undefined}
      d="M68 38C48 34 30 58 30 86c0 14 10 22 19 15 9-8 10-28 22-50 3-6 2-12-3-13z"
      fill={COAT_COLORS[appearance.coat].shade}
    />
  );
}

function CurlRing({ color, offset }: { color: string; offset: number }) {
  return CURL_ANGLES.map((angle) => (
    <Circle
      key={angle}
      cx={100 + (50 + offset) * Math.cos(angle)}
      cy={75 + 2 * offset + (42 + offset) * Math.sin(angle)}
      r={16.5 + offset / 2}
      fill={color}
    />
  ));
}

export function DogHead({ appearance: { coat, ears } }: DogPartProps) {
  const { fur, shade, marking } = COAT_COLORS[coat];
  return (
    <>
      {ears === 'fluffy' && (
        <>
          <CurlRing color={shade} offset={1} />
          <CurlRing color={fur} offset={0} />
        </>
      )}
      {ears === 'erect' &&
        [undefined, MIRROR].map((transform) => (
          <G key={transform ?? 'left'} transform={transform}>
            <Path d="M52 62C46 40 50 20 58 17c9-2 26 12 33 24z" fill={fur} />
            <Path d="M59 52c-3-12-1-22 2-24 5 0 14 8 19 15z" fill={palette.lightPink} />
          </G>
        ))}
      <Path
        d="M100 32c32 0 53 22 54 52 1 26-24 40-54 40S45 110 46 84c1-30 22-52 54-52z"
        fill={fur}
      />
      {ears === 'erect' ? (
        <G fill={marking}>
          <Path d="M48 94c12-10 30-8 40-6 6-8 18-8 24 0 10-2 28-4 40 6-6 20-28 30-52 30S54 114 48 94z" />
          <Ellipse cx={79} cy={62} rx={5} ry={3.5} />
          <Ellipse cx={121} cy={62} rx={5} ry={3.5} />
        </G>
      ) : (
        <Ellipse cx={100} cy={99} rx={25} ry={19} fill={marking} />
      )}
    </>
  );
}
