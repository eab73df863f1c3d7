import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, Dot, EmptyState, ScrollRow, Section } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { useFormatters } from '@/i18n/useFormatters';
import type { HomeMedia } from '@/network/generated';

import { MediaTile } from './MediaTile';

const TILE_HEIGHT = 128;

function NoMediaCard({ hasDog }: { hasDog: boolean }) {
  const { t } = useTranslation('media');
  const router = useRouter();
  const addDogAction = { label: t('home.addDog'), onPress: () => router.push('/dogs/new') };
  return (
    <Card>
      <EmptyState
        compact
        picture="photos"
        message={t('gallery.empty')}
        action={hasDog ? undefined : addDogAction}
      >
        {!hasDog && (
          <Button
            label={t('home.join')}
            variant="plain"
            size="small"
            onPress={() => router.push('/join')}
          />
        )}
      </EmptyState>
    </Card>
  );
}

/** Which dogs are in care now, and the latest media of all the user's dogs. */
export function HomeMediaSection({ media: { dogs, items } }: { media: HomeMedia }) {
  const { t } = useTranslation('media');
  const { formatElapsedTime, formatList } = useFormatters();
  const router = useRouter();
  const now = useNow();
  const dogsInCare = dogs.filter(({ careService }) => careService);
  const [firstDogInCare] = dogsInCare;
  const galleryDogId = items[0]?.dogId ?? firstDogInCare?.id ?? dogs[0]?.id;

  function getTitle(): string {
    if (!firstDogInCare?.careService) return t('home.latest');
    const name = formatList(dogsInCare.map((dog) => dog.name));
    return t(`home.inCare.${dogsInCare.length > 1 ? 'several' : firstDogInCare.careService}`, {
      name,
    });
  }

  const seeAllAction = {
    label: t('home.seeAll'),
    onPress: () => router.push(`/dogs/${galleryDogId}/gallery`),
  };
  return (
    <Section
      title={getTitle()}
      accessory={firstDogInCare && <Dot />}
      action={galleryDogId ? seeAllAction : undefined}
    >
      {items.length === 0 ? (
        <NoMediaCard hasDog={dogs.length > 0} />
      ) : (
        <ScrollRow>
          {items.map((item, index) => (
            <MediaTile
              key={item.id}
              item={item}
              dogId={item.dogId}
              caption={index === 0 ? formatElapsedTime(item.createdAt, now) : undefined}
              style={index === 0 ? styles.firstTile : styles.tile}
            />
          ))}
        </ScrollRow>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  firstTile: { height: TILE_HEIGHT, aspectRatio: 11 / 8 },
  tile: { height: TILE_HEIGHT, aspectRatio: 7 / 8 },
});
