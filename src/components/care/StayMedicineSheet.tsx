import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { RecordSheet } from '@/components/diary/RecordSheet';
import { ScheduleFields } from '@/components/diary/ScheduleFields';
import { FormTextField } from '@/components/ui';
import { useReplaceStayMedicines } from '@/hooks/care';
import { hasErrorCode } from '@/network/apiError';
import { getErrorMessage } from '@/network/errorMessage';
import type { StayMedicineResponse } from '@/network/generated';
import { stayMedicineSchema } from '@/validation/careSchemas';

interface StayMedicineSheetProps {
  bookingId: string;
  /** One of `medicines`, or the initial values of a new one. */
  draft: StayMedicineResponse;
  medicines: StayMedicineResponse[];
  onClose: () => void;
}

export function StayMedicineSheet({
  bookingId,
  draft,
  medicines,
  onClose,
}: StayMedicineSheetProps) {
  const { t } = useTranslation('care');
  const replacement = useReplaceStayMedicines(bookingId);
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(stayMedicineSchema),
    defaultValues: draft,
  });
  const otherMedicines = medicines.filter(({ scheduleId }) => scheduleId !== draft.scheduleId);
  const isSaved = otherMedicines.length < medicines.length;

  function saveMedicine(fields: z.output<typeof stayMedicineSchema>) {
    replacement.mutate([{ ...draft, ...fields }, ...otherMedicines], {
      onSuccess: onClose,
      onError(error) {
        if (hasErrorCode(error, 'time_outside_stay')) {
          setError('times', { message: getErrorMessage(error) });
        }
      },
    });
  }

  return (
    <RecordSheet
      title={t('medicines.title')}
      isDirty={formState.isDirty}
      isSaving={replacement.isPending}
      onSave={handleSubmit(saveMedicine)}
      deletion={
        isSaved
          ? {
              subject: draft.label,
              message: t('medicines.deletionMessage'),
              onConfirm: () => replacement.mutate(otherMedicines, { onSuccess: onClose }),
            }
          : undefined
      }
      onClose={onClose}
    >
      <FormTextField control={control} name="label" label={t('medicines.label')} />
      <FormTextField
        control={control}
        name="instructions"
        label={t('medicines.instructions')}
        placeholder={t('medicines.instructionsPlaceholder')}
      />
      <ScheduleFields control={control} />
    </RecordSheet>
  );
}
