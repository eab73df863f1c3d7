import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  confirmDeletion,
  FormChoiceField,
  FormTextField,
  Sheet,
  Text,
} from '@/components/ui';
import { playHaptic, showToast } from '@/design';
import { useDeleteCareLog, useSaveCareLog } from '@/hooks/careLogs';
import { useFormatters } from '@/i18n/useFormatters';
import type { CareLog, DogSummary } from '@/network/generated';
import { careLogSchema, NORMAL_DAY } from '@/validation/careLog';

import { CARE_LOG_FIELDS, formatCareLogValue } from './careLogFields';

interface CareLogSheetProps {
  date: string;
  dogs: DogSummary[];
  /** The log to change, when `dogs` is one dog that already has one. */
  careLog?: CareLog | null;
  onClose: () => void;
}

/** Starts from a normal day, so that saving one takes a single tap. */
export function CareLogSheet({ date, dogs, careLog, onClose }: CareLogSheetProps) {
  const { t } = useTranslation(['careLogs', 'common']);
  const { formatList } = useFormatters();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(careLogSchema),
    defaultValues: careLog ? careLogSchema.parse(careLog) : NORMAL_DAY,
  });
  const saveCareLog = useSaveCareLog();
  const deleteCareLog = useDeleteCareLog();
  const names = formatList(dogs.map(({ name }) => name));
  const isSingleDog = dogs.length === 1;

  const save = handleSubmit((values) => {
    const onSuccess = () => {
      playHaptic('success');
      showToast(careLog ? t('common:saved') : t('sheet.sent', { count: dogs.length }));
      onClose();
    };
    const dogIds = dogs.map(({ id }) => id);
    saveCareLog.mutate({ date, dogIds, careLogId: careLog?.id, values }, { onSuccess });
  });

  async function requestDeletion(careLogId: string) {
    const isConfirmed = await confirmDeletion({
      title: t('sheet.deleteTitle'),
      message: t('sheet.deleteMessage', { name: names }),
    });
    if (isConfirmed) deleteCareLog.mutate(careLogId, { onSuccess: onClose });
  }

  return (
    <Sheet
      visible
      title={
        isSingleDog
          ? t('sheet.title', { name: names })
          : t('sheet.bulkTitle', { count: dogs.length })
      }
      onClose={onClose}
      isDirty={formState.isDirty}
      footer={
        <>
          <Button
            label={careLog ? t('common:actions.save') : t('sheet.send')}
            disabled={dogs.length === 0}
            loading={saveCareLog.isPending}
            onPress={save}
          />
          {careLog && (
            <Button
              label={t('common:actions.delete')}
              variant="dangerTinted"
              loading={deleteCareLog.isPending}
              onPress={() => requestDeletion(careLog.id)}
            />
          )}
        </>
      }
    >
      {!isSingleDog && <Text variant="caption">{names}</Text>}
      {CARE_LOG_FIELDS.map(({ name }) => (
        <FormChoiceField
          key={name}
          control={control}
          name={name}
          label={t(`fields.${name}`)}
          options={careLogSchema.shape[name].options.map((value) => ({
            value,
            label: formatCareLogValue(name, value),
          }))}
        />
      ))}
      <FormTextField
        control={control}
        name="note"
        label={t('fields.note')}
        placeholder={t('sheet.notePlaceholder')}
        multiline
      />
    </Sheet>
  );
}
