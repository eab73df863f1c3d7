import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconTile, ListCard, ListRow } from '@/components/ui';
import type { DogResponse } from '@/network/generated';

export function DogProfileLinks({ dog }: { dog: DogResponse }) {
  const { t } = useTranslation('dogs');
  const router = useRouter();
  const isMember = dog.role !== null;
  return (
    <ListCard>
      <ListRow
        title={t('profile.gallery')}
        subtitle={t('profile.galleryDetail')}
        leading={<IconTile icon="images" tone="warning" />}
        onPress={() => router.push(`/dogs/${dog.id}/gallery`)}
      />
      {isMember && (
        <ListRow
          title={t('profile.diary')}
          subtitle={t('profile.diaryDetail')}
          leading={<IconTile icon="book" />}
          onPress={() => router.dismissTo(`/diary?dogId=${dog.id}`)}
        />
      )}
      <ListRow
        title={t('profile.careSheet')}
        subtitle={t('profile.careSheetDetail')}
        leading={<IconTile icon="clipboard" tone="success" />}
        onPress={() => router.push(`/dogs/${dog.id}/care-sheet`)}
      />
      {isMember && (
        <ListRow
          title={t(dog.role === 'owner' ? 'profile.inviteFamily' : 'profile.family')}
          subtitle={t('profile.familyDetail')}
          leading={<IconTile icon="people" tone="hotel" />}
          onPress={() => router.push(`/dogs/${dog.id}/family`)}
        />
      )}
    </ListCard>
  );
}
