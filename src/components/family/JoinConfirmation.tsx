import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { NavigationHeader } from '@/components/navigation';
import { Button, DogAvatar, Row, ScrollScreen, Stack, Text } from '@/components/ui';
import { sizes } from '@/design';
import { useFormatters } from '@/i18n/useFormatters';
import type { AcceptedInvite } from '@/network/generated';

export function JoinConfirmation({ invite: { role, dogs } }: { invite: AcceptedInvite }) {
  const { t } = useTranslation('family');
  const { formatList } = useFormatters();
  const router = useRouter();
  const [firstDog] = dogs;
  const names = formatList(dogs.map(({ name }) => name));
  return (
    <ScrollScreen
      header={<NavigationHeader title={t('join.title')} />}
      footer={
        <>
          {firstDog && (
            <Button
              label={t('join.openGallery')}
              onPress={() => router.replace(`/dogs/${firstDog.id}/gallery`)}
            />
          )}
          <Button label={t('join.goHome')} variant="plain" onPress={() => router.dismissTo('/')} />
        </>
      }
    >
      <Stack align="center" justify="center" gap="lg" padding="lg" flex>
        <Row wrap justify="center">
          {dogs.map((dog) => (
            <DogAvatar key={dog.id} dog={dog} size={sizes.avatarLarge} />
          ))}
        </Row>
        <Text variant="title" role="heading" align="center">
          {t(`join.doneTitle.${role}`, { names })}
        </Text>
        <Text color="textSecondary" align="center">
          {t(`join.doneMessage.${role}`)}
        </Text>
      </Stack>
    </ScrollScreen>
  );
}
