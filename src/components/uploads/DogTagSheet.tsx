import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, QueryView, Row, Sheet, Spinner, Text } from '@/components/ui';
import { setMembership } from '@/domain/uploadDraft';
import { useUploadTargets } from '@/hooks/media';
import type { DogSummary } from '@/network/generated';

import { DogTag } from './DogTag';

interface DogTagSheetProps {
  initialIds: string[];
  /** Dogs that keep their tag although they have been checked out. */
  taggedDogs?: DogSummary[];
  isSaving?: boolean;
  onSave: (dogs: DogSummary[]) => void;
  onClose: () => void;
}

export function DogTagSheet(props: DogTagSheetProps) {
  const { initialIds, taggedDogs = [], isSaving, onSave, onClose } = props;
  const { t } = useTranslation(['media', 'common']);
  const query = useUploadTargets();
  const [dogIds, setDogIds] = useState(initialIds);
  const departedTargets = taggedDogs
    .filter(({ id }) => !query.data?.some(({ dog }) => dog.id === id))
    .map((dog) => ({ dog, isCheckedIn: false, todayMediaCount: 0 }));
  const targets = [...departedTargets, ...(query.data ?? [])];
  const selectedDogs = targets.map(({ dog }) => dog).filter(({ id }) => dogIds.includes(id));

  return (
    <Sheet
      visible
      title={t('tags.change')}
      onClose={onClose}
      footer={
        <Button
          label={t('common:actions.save')}
          disabled={selectedDogs.length === 0}
          loading={isSaving}
          onPress={() => onSave(selectedDogs)}
        />
      }
    >
      <QueryView query={query} skeleton={<Spinner />} compact>
        {() => (
          <Row wrap gap="xs" align="flex-start">
            {targets.length === 0 && <Text color="textSecondary">{t('upload.noDogs')}</Text>}
            {targets.map((target) => {
              const isTagged = dogIds.includes(target.dog.id);
              return (
                <DogTag
                  key={target.dog.id}
                  target={target}
                  state={isTagged}
                  onToggle={() => setDogIds(setMembership(dogIds, target.dog.id, !isTagged))}
                />
              );
            })}
          </Row>
        )}
      </QueryView>
    </Sheet>
  );
}
