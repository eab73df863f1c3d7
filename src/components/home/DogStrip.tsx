import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card, DogAvatar, Row, ScrollRow, Section, Stack, Text } from '@/components/ui';
import { useFormatters } from '@/i18n/useFormatters';
import type { DogResponse } from '@/network/generated';

export function DogStrip({ dogs }: { dogs: DogResponse[] }) {
  const { t } = useTranslation('home');
  const { formatWeight } = useFormatters();
  return (
    <Section
      title={t('dogs.title')}
      action={{ label: t('dogs.add'), onPress: () => router.push('/dogs/new') }}
    >
      <ScrollRow>
        {dogs.map((dog) => (
          <Card key={dog.id} padding="md" onPress={() => router.push(`/dogs/${dog.id}`)}>
            <Row gap="md">
              <DogAvatar dog={dog} />
              <Stack gap="none">
                <Text variant="bodyStrong">{dog.name}</Text>
                {dog.weightKg !== null && (
                  <Text variant="caption">{`${formatWeight(dog.weightKg)} · ${dog.sizeClass}`}</Text>
                )}
              </Stack>
            </Row>
          </Card>
        ))}
      </ScrollRow>
    </Section>
  );
}
