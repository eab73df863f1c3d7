import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { palette } from './palette';

const DOG_EXPRESSIONS = {
  happy: { eyes: 'open', mouth: 'tongue' },
  calm: { eyes: 'open', mouth: 'closed' },
  joyful: { eyes: 'smiling', mouth: 'wide' },
  chewing: { eyes: 'smiling', mouth: 'licking' },
  curious: { eyes: 'open', mouth: 'round' },
  hungry: { eyes: 'pleading', mouth: 'drooling' },
  worried: { eyes: 'pleading', mouth: 'closed' },
  sleepy: { eyes: 'closed', mouth: 'round' },
  asleep: { eyes: 'closed', mouth: 'closed' },
} as const;

export type DogExpression = keyof typeof DOG_EXPRESSIONS;

const LINE = { fill: 'none', stroke: palette.ink, strokeLinecap: 'round' } as const;
const TONGUE_COLOR = '#FF7B7B';
const EYE_CENTERS_X = [78, 122];

export function DogEyes({ expression }: { expression: DogExpression }) {
  const { eyes } = DOG_EXPRESSIONS[expression];
  return EYE_CENTERS_X.map((x) => (
    <G key={x} transform={`translate(${x} 79)`}>
      {eyes === 'smiling' && <Path d="M-7 2q7-10 14 0" {...LINE} strokeWidth={3.4} />}
      {eyes === 'closed' && <Path d="M-7 0q7 8 14 0" {...LINE} strokeWidth={3.2} />}
      {eyes === 'open' && (
        <>
          <Circle r={6.5} fill={palette.ink} />
          <Circle cx={2.2} cy={-2.4} r={2.3} fill={palette.white} />
        </>
      )}
      {eyes === 'pleading' && (
        <>
          <Circle r={8} fill={palette.ink} />
          <Circle cx={2.4} cy={-2.8} r={3.2} fill={palette.white} />
          <Circle cx={-3} cy={3.2} r={1.6} fill={palette.white} />
          <Path d={x < 100 ? 'M-7-12q7 0 12-5' : 'M7-12q-7 0-12-5'} {...LINE} strokeWidth={2.4} />
        </>
      )}
    </G>
  ));
}

export function DogMuzzle({ expression }: { expression: DogExpression }) {
  const { mouth } = DOG_EXPRESSIONS[expression];
  return (
    <>
      <Ellipse cx={67} cy={95} rx={7.5} ry={4.5} fill="#FF8A7A" opacity={0.45} />
      <Ellipse cx={133} cy={95} rx={7.5} ry={4.5} fill="#FF8A7A" opacity={0.45} />
      {mouth === 'tongue' && <Path d="M93 102h14v6a7 7 0 0 1-14 0z" fill={TONGUE_COLOR} />}
      {mouth === 'wide' && (
        <>
          <Path d="M89 101q7 4 11-3 4 7 11 3c0 22-22 22-22 0z" fill={palette.ink} />
          <Path d="M93 110q7-6 14 0v3a7 7 0 0 1-14 0z" fill={TONGUE_COLOR} />
        </>
      )}
      {mouth === 'licking' && <Path d="M103 102l9-2c5 9-5 14-9 2z" fill={TONGUE_COLOR} />}
      {mouth === 'round' && <Ellipse cx={100} cy={107} rx={4} ry={5} fill={palette.darkCoral} />}
      {mouth === 'drooling' && <Path d="M109 102c-8 15 9 16 0 0z" fill={palette.water} />}
      <Path d="M100 93v5m-12 1c3 6 10 5 12-1 2 6 9 7 12 1" {...LINE} strokeWidth={2.6} />
      <Path d="M92 87c2-4 14-4 16 0 1 4-5 8-8 8s-9-4-8-8z" fill={palette.ink} />
    </>
  );
}
