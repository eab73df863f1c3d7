import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui';
import { createThemedStyles, sizes } from '@/design';
import type { PickedFile } from '@/services/mediaPicker';

/** Fills its parent with a photo on the phone, or with an icon for a video. */
export function LocalPreview({ kind, uri }: { kind: PickedFile['kind']; uri?: string }) {
  return (
    <View style={[StyleSheet.absoluteFill, useStyles().backdrop]}>
      <Icon name={kind === 'video' ? 'videocam' : 'image'} size={sizes.iconLarge} color="primary" />
      {kind === 'photo' && (
        <Image
          source={uri}
          recyclingKey={uri}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.primaryTint },
}));
