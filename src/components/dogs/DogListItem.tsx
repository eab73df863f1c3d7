import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Button, DogAvatar, ListCard, ListRow, Row } from '@/components/ui';
import { sizes, spacing } from '@/design';
import { useFormatBreed } from '@/hooks/breeds';
import { useFormatters } from '@/i18n/useFormatters';
import type { DogResponse } from '@/network/generated';

export function DogListItem({ dog }: { dog: DogResponse }) {
  const { t } = useTranslation('dogs');
  const router = useRouter();
  const formatBreed = useFormatBreed();
  const { formatWeight } = useFormatters();
  const traits = [formatBreed(dog.breed), formatWeight(dog.weightKg), dog.sizeClass];
  return (
    <ListCard>
      <ListRow
        title={dog.name}
        subtitle={traits.filter(Boolean).join(' · ')}
        leading={<DogAvatar dog={dog} size={sizes.tile} />}
        badge={dog.role === 'family' ? <Badge label={t('sharedBadge')} /> : undefined}
        onPress={() => router.push(`/dogs/${dog.id}`)}
      />
      <Row wrap style={styles.shortcuts}>
        <Button
          label={t('profile.gallery')}
          icon="images-outline"
          variant="plain"
          size="small"
          style={styles.shortcut}
          onPress={() => router.push(`/dogs/${dog.id}/gallery`)}
        />
        <Button
          label={t('profile.diary')}
          icon="book-outline"
          variant="plain"
          size="small"
          style={styles.shortcut}
          onPress={() => router.dismissTo(`/diary?dogId=${dog.id}`)}
        />
      </Row>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  shortcuts: { paddingVertical: spacing.xs },
  shortcut: { flexGrow: 1 },
});
