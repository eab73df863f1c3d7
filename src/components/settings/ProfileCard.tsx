import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card, Icon, Row, Stack, Text, UserAvatar } from '@/components/ui';
import { sizes, useIsLargeText } from '@/design';
import { useCurrentUser } from '@/hooks/currentUser';

export function ProfileCard() {
  const { t } = useTranslation('settings');
  const router = useRouter();
  const { displayName, displayAuthId } = useCurrentUser();
  const isLargeText = useIsLargeText();
  return (
    <Card
      variant="hero"
      aria-label={`${t('profile.edit')}, ${displayName}`}
      onPress={() => router.push('/settings/profile')}
    >
      <Row gap="md">
        {!isLargeText && <UserAvatar name={displayName} size={sizes.control} />}
        <Stack gap="xxs" flex>
          <Text variant="heading" color="onHero">
            {displayName}
          </Text>
          <Text variant="caption" color="onHeroSecondary">
            {displayAuthId}
          </Text>
        </Stack>
        <Icon name="create-outline" color="accent" size={sizes.iconLarge} />
      </Row>
    </Card>
  );
}
