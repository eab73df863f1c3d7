import { View } from 'react-native';

import { Icon, RemoteImage } from '@/components/ui';
import { createThemedStyles, radius, sizes } from '@/design';
import type { StoredImage } from '@/network/generated';

/** A square that fills the available width unless `size` is given. */
export function ShopItemImage({ image, size }: { image: StoredImage | null; size?: number }) {
  const styles = useStyles();
  const frameStyle = [styles.frame, { width: size ?? ('100%' as const) }];
  if (image) {
    return <RemoteImage url={image.thumbnailUrl} thumbhash={image.thumbhash} style={frameStyle} />;
  }
  return (
    <View style={[frameStyle, styles.placeholder]}>
      <Icon name="bag-handle" color="primary" size={size ? sizes.iconLarge : sizes.avatar} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { aspectRatio: 1, borderRadius: radius.chip },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryTint,
  },
}));
