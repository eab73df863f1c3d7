import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DogIllustration, MeadowBackdrop } from '@/components/illustrations';
import { RemoteImage } from '@/components/ui';
import { radius, sizes, useTheme } from '@/design';
import type { DogResponse } from '@/network/generated';

const SCENE_HEIGHT = 176;
const SCENE_HORIZON_Y = 104;

/** The top of the profile card: the dog's photo or, without one, its drawing in the meadow. */
export function DogCover({ dog: { photo, appearance } }: { dog: DogResponse }) {
  const { isDark } = useTheme();
  const cardWidth = useWindowDimensions().width - 2 * sizes.gutter;
  if (photo) {
    return (
      <RemoteImage
        url={photo.url}
        thumbhash={photo.thumbhash}
        style={[styles.cover, styles.photo]}
      />
    );
  }
  return (
    <View style={[styles.cover, styles.scene]}>
      <MeadowBackdrop
        width={cardWidth}
        height={SCENE_HEIGHT}
        horizonY={SCENE_HORIZON_Y}
        phase={isDark ? 'night' : 'day'}
      />
      <View>
        <DogIllustration appearance={appearance} size={sizes.illustration} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    overflow: 'hidden',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  photo: { aspectRatio: 5 / 4 },
  scene: { height: SCENE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
