import type { ComponentProps, PropsWithChildren } from 'react';

import { IconTile, ListCard, ListRow, Stack, Text, type IconName } from '@/components/ui';
import { sizes, type Tone } from '@/design';

interface SettingsIconProps {
  icon: IconName;
  tone?: Tone;
}

export function SettingsIcon(props: SettingsIconProps) {
  return <IconTile {...props} size={sizes.avatarSmall} />;
}

export function SettingsRow({
  icon,
  tone,
  ...row
}: SettingsIconProps & ComponentProps<typeof ListRow>) {
  return <ListRow leading={<SettingsIcon icon={icon} tone={tone} />} {...row} />;
}

export function SettingsGroup({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Stack gap="sm">
      <Text variant="captionStrong" color="textSecondary" role="heading">
        {title}
      </Text>
      <ListCard>{children}</ListCard>
    </Stack>
  );
}
