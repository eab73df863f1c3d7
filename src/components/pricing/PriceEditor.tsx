import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/staff/DeleteButton';
import { InlineNote, ListCard, ListRow, Section, Text } from '@/components/ui';
import { useFormatBreed } from '@/hooks/breeds';
import { useDeleteBreedGroup } from '@/hooks/pricing';
import { useFormatters } from '@/i18n/useFormatters';
import type { BreedGroupResponse, PriceList, Service } from '@/network/generated';

import { BreedGroupSheet } from './BreedGroupSheet';
import { PriceTable } from './PriceTable';
import { ServicePriceSheet } from './ServicePriceSheet';
import { useFormatBreedGroup } from './useFormatBreedGroup';

export function PriceEditor({ priceList }: { priceList: PriceList }) {
  const { t } = useTranslation(['venue', 'common']);
  const { formatList } = useFormatters();
  const formatBreed = useFormatBreed();
  const formatBreedGroup = useFormatBreedGroup();
  const deleteBreedGroup = useDeleteBreedGroup();
  const [editedService, setEditedService] = useState<Service>();
  const [groupEditor, setGroupEditor] = useState<{ group?: BreedGroupResponse }>();

  return (
    <>
      <PriceTable priceList={priceList} onEdit={setEditedService} />
      <InlineNote icon="information-circle-outline" text={t('prices.hint')} />
      <Section
        title={t('breedGroups.title')}
        action={{ label: t('common:actions.add'), onPress: () => setGroupEditor({}) }}
      >
        {priceList.breedGroups.length === 0 ? (
          <Text color="textSecondary">{t('breedGroups.empty')}</Text>
        ) : (
          <ListCard>
            {priceList.breedGroups.map((group) => (
              <ListRow
                key={group.id}
                title={formatBreedGroup(group)}
                subtitle={formatList(group.breeds.map(formatBreed))}
                subtitleLineCount={2}
                onPress={() => setGroupEditor({ group })}
                action={
                  <DeleteButton
                    title={t('breedGroups.deleteTitle')}
                    message={t('breedGroups.deleteMessage', { name: formatBreedGroup(group) })}
                    loading={deleteBreedGroup.isPending && deleteBreedGroup.variables === group.id}
                    onDelete={() => deleteBreedGroup.mutate(group.id)}
                  />
                }
              />
            ))}
          </ListCard>
        )}
      </Section>
      {editedService && (
        <ServicePriceSheet
          service={editedService}
          priceList={priceList}
          onClose={() => setEditedService(undefined)}
        />
      )}
      {groupEditor && (
        <BreedGroupSheet {...groupEditor} onClose={() => setGroupEditor(undefined)} />
      )}
    </>
  );
}
