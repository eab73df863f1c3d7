import { View, type ViewStyle } from 'react-native';

import { DogPortrait, type DogAppearance } from '@/components/illustrations';
import { sizes, tones, useTheme, type Tone } from '@/design';

import { Icon } from './Icon';
import { RemoteImage } from './RemoteImage';
import { Text } from './Text';

const AVATAR_TONES: Tone[] = ['primary', 'success', 'warning', 'danger', 'hotel'];

function getCircleStyle(size: number) {
  return {
    width: size,
    height: size,
    borderRadius: size / 2,
    overflow: 'hidden',
  } satisfies ViewStyle;
}

/** The first character of `name`, in a tone derived from it. */
export function UserAvatar({ name, size = sizes.avatar }: { name?: string | null; size?: number }) {
  const { colors } = useTheme();
  const [initial] = [...(name ?? '').trim()];
  const toneIndex = (initial?.codePointAt(0) ?? 0) % AVATAR_TONES.length;
  const { text, tint } = tones[AVATAR_TONES[toneIndex] ?? 'primary'];
  return (
    <View
      aria-hidden
      style={[
        getCircleStyle(size),
        { alignItems: 'center', justifyContent: 'center', backgroundColor: colors[tint] },
      ]}
    >
      {initial ? (
        <Text
          variant="figure"
          color={text}
          allowFontScaling={false}
          style={{ fontSize: size * 0.4, lineHeight: size * 0.6 }}
        >
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} color={text} />
      )}
    </View>
  );
}

export interface DogAvatarSource {
  appearance: DogAppearance;
  photoUrl?: string | null;
}

export function DogAvatar({ dog, size = sizes.avatar }: { dog: DogAvatarSource; size?: number }) {
  return (
    <View aria-hidden style={getCircleStyle(size)}>
      {dog.photoUrl ? (
        <RemoteImage url={dog.photoUrl} style={getCircleStyle(size)} />
      ) : (
        <DogPortrait appearance={dog.appearance} size={size} />
      )}
    </View>
  );
}
