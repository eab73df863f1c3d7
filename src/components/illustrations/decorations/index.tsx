import { memo, type ComponentType } from 'react';
import Svg from 'react-native-svg';

import { AppleTree } from '../Scenery';
import * as plants from './plants';
import * as structures from './structures';
import * as toys from './toys';

/** Room below the origin for a decoration's shadow, in backdrop units. */
export const DECORATION_BASE_HEIGHT = 10;

interface DecorationArtwork {
  Shape: ComponentType;
  /** Size above the origin, in backdrop units. */
  width: number;
  height: number;
  /** Lies on the ground, so everything else is drawn over it. */
  isFlat?: boolean;
}

const ARTWORKS = {
  ball: { Shape: toys.ToyBall, width: 44, height: 36 },
  tulips: { Shape: plants.Tulips, width: 60, height: 48 },
  mushrooms: { Shape: plants.Mushrooms, width: 58, height: 40 },
  rubber_duck: { Shape: toys.RubberDuck, width: 54, height: 44 },
  sunflowers: { Shape: plants.Sunflowers, width: 72, height: 88 },
  signpost: { Shape: structures.Signpost, width: 58, height: 72 },
  pinwheel: { Shape: toys.Pinwheel, width: 56, height: 82 },
  toy_box: { Shape: toys.ToyBox, width: 70, height: 58 },
  balloons: { Shape: toys.Balloons, width: 66, height: 110 },
  clay_jars: { Shape: structures.ClayJars, width: 88, height: 62 },
  picnic_blanket: { Shape: toys.PicnicBlanket, width: 112, height: 54, isFlat: true },
  lantern: { Shape: structures.Lantern, width: 54, height: 108 },
  bench: { Shape: structures.Bench, width: 96, height: 56 },
  snowman: { Shape: plants.Snowman, width: 76, height: 86 },
  apple_tree: { Shape: AppleTree, width: 106, height: 118 },
  pond: { Shape: plants.Pond, width: 118, height: 54, isFlat: true },
  agility_hoop: { Shape: toys.AgilityHoop, width: 90, height: 92 },
  parasol: { Shape: toys.Parasol, width: 116, height: 108 },
  dog_house: { Shape: structures.DogHouse, width: 118, height: 98 },
  tent: { Shape: structures.Tent, width: 108, height: 106 },
  cherry_tree: { Shape: plants.CherryTree, width: 124, height: 136 },
  slide: { Shape: toys.Slide, width: 116, height: 106 },
  fountain: { Shape: structures.Fountain, width: 108, height: 98 },
  windmill: { Shape: structures.Windmill, width: 104, height: 144 },
  pavilion: { Shape: structures.Pavilion, width: 144, height: 126 },
} satisfies Record<string, DecorationArtwork>;

export type DecorationName = keyof typeof ARTWORKS;

export const DECORATION_ARTWORKS: Record<DecorationName, DecorationArtwork> = ARTWORKS;

export function hasDecorationArtwork(name: string): name is DecorationName {
  return Object.hasOwn(ARTWORKS, name);
}

interface DecorationPictureProps {
  name: DecorationName;
  /** The drawing is scaled to fit this box. */
  width: number;
  height: number;
}

export const DecorationPicture = memo(function DecorationPicture({
  name,
  ...size
}: DecorationPictureProps) {
  const { Shape, width, height } = DECORATION_ARTWORKS[name];
  return (
    <Svg
      {...size}
      viewBox={`${-width / 2} ${-height} ${width} ${height + DECORATION_BASE_HEIGHT}`}
      aria-hidden
    >
      <Shape />
    </Svg>
  );
});
