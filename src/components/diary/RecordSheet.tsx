import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, confirmDeletion, Row, Sheet } from '@/components/ui';

interface RecordSheetProps extends PropsWithChildren {
  title: string;
  isDirty: boolean;
  isSaving: boolean;
  onSave: () => unknown;
  /** Absent for a new record. `subject` names the record in the confirmation. */
  deletion?: { subject: string; message: string; onConfirm: () => unknown };
  onClose: () => void;
}

/** The sheet in which a record is added, edited or deleted. */
export function RecordSheet({ isSaving, onSave, deletion, ...sheet }: RecordSheetProps) {
  const { t } = useTranslation(['diary', 'common']);

  async function requestDeletion({ subject, message, onConfirm }: NonNullable<typeof deletion>) {
    const isConfirmed = await confirmDeletion({
      title: t('deletionTitle', { subject }),
      message,
    });
    if (isConfirmed) onConfirm();
  }

  return (
    <Sheet
      visible
      {...sheet}
      footer={
        <Row>
          {deletion && (
            <Button
              label={t('common:actions.delete')}
              variant="dangerTinted"
              onPress={() => requestDeletion(deletion)}
            />
          )}
          <Button label={t('common:actions.save')} loading={isSaving} onPress={onSave} flex />
        </Row>
      }
    />
  );
}
