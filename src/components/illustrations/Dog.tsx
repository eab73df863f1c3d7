import Svg, { Rect } from 'react-native-svg';

import { DogEyes, DogMuzzle, type DogExpression } from './DogFace';
import {
  DOG_VIEW_BOX,
  DogBandana,
  DogDropEar,
  DogFrontLeg,
  DogHead,
  DogShadow,
  DogTail,
  DogTorso,
} from './DogParts';
import { COAT_COLORS, DEFAULT_APPEARANCE, type DogAppearance } from './palette';

interface DogFigureProps {
  appearance?: DogAppearance;
  expression?: DogExpression;
}

/** The whole dog as SVG elements, for use inside another `Svg`. */
export function DogFigure({
  appearance = DEFAULT_APPEARANCE,
  expression = 'happy',
}: DogFigureProps) {
  return (
    <>
      <DogShadow />
      <DogTail appearance={appearance} />
      <DogTorso appearance={appearance} />
      <DogFrontLeg appearance={appearance} side="left" />
      <DogFrontLeg appearance={appearance} side="right" />
      <DogBandana appearance={appearance} />
      <DogHead appearance={appearance} />
      <DogDropEar appearance={appearance} side="left" />
      <DogDropEar appearance={appearance} side="right" />
      <DogEyes expression={expression} />
      <DogMuzzle expression={expression} />
    </>
  );
}

export function DogIllustration({ size, ...figure }: DogFigureProps & { size: number }) {
  return (
    <Svg width={size} height={size} viewBox={DOG_VIEW_BOX} aria-hidden>
      <DogFigure {...figure} />
    </Svg>
  );
}

/** Head and shoulders on a tinted square. */
export function DogPortrait({ appearance, size }: { appearance: DogAppearance; size: number }) {
  return (
    <Svg width={size} height={size} viewBox="18 2 164 164" aria-hidden>
      <Rect width={200} height={200} fill={COAT_COLORS[appearance.coat].backdrop} />
      <DogFigure appearance={appearance} />
    </Svg>
  );
}
