import { View } from 'react-native';

import { radius, sizes, tones, useTheme, type Tone } from '@/design';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = sizes.avatar }: IconTileProps) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.chip,
        backgroundColor: colors[tones[tone].tint],
      }}
    >
      <Icon name={icon} size={size / 2} color={tones[tone].text} />
    </View>
  );
}

/** Icon and tone of each booking service, and of the café voucher. */
export const SERVICE_STYLES = {
  playroom: { icon: 'tennisball', tone: 'success' },
  daycare: { icon: 'sunny', tone: 'warning' },
  hotel: { icon: 'moon', tone: 'hotel' },
  grooming: { icon: 'cut', tone: 'danger' },
  cafe: { icon: 'cafe', tone: 'success' },
} as const satisfies Record<string, { icon: IconName; tone: Tone }>;

interface ServiceIconProps {
  service: keyof typeof SERVICE_STYLES;
  size?: number;
}

export function ServiceIcon({ service, size }: ServiceIconProps) {
  return <IconTile {...SERVICE_STYLES[service]} size={size} />;
}
