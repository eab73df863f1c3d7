import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, MultiChipGroup, Sheet, Text } from '@/components/ui';
import { useDogList } from '@/hooks/dogs';
import { useCreateInvite } from '@/hooks/family';

/** Creates a code for `dogId`. An owner of several dogs first chooses which it covers. */
export function InviteButton({ dogId }: { dogId: string }) {
  const { t } = useTranslation('family');
  const ownedDogs = (useDogList().data ?? []).filter(({ role }) => role === 'owner');
  const createInvite = useCreateInvite();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [dogIds, setDogIds] = useState([dogId]);
  const closeSheet = () => setIsSheetOpen(false);
  const create = () => createInvite.mutate(dogIds, { onSuccess: closeSheet });

  return (
    <>
      <Button
        label={t('invite.action')}
        icon="person-add"
        loading={createInvite.isPending}
        onPress={ownedDogs.length > 1 ? () => setIsSheetOpen(true) : create}
      />
      <Sheet
        visible={isSheetOpen}
        title={t('invite.action')}
        onClose={closeSheet}
        footer={
          <Button
            label={t('invite.create')}
            disabled={dogIds.length === 0}
            loading={createInvite.isPending}
            onPress={create}
          />
        }
      >
        <Text color="textSecondary">{t('invite.chooseDogs')}</Text>
        <MultiChipGroup
          options={ownedDogs.map(({ id, name }) => ({ value: id, label: name }))}
          value={dogIds}
          onChange={setDogIds}
        />
      </Sheet>
    </>
  );
}
