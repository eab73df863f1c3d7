import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FieldError,
  FormTextField,
  Icon,
  SelectableCard,
  Sheet,
  Stack,
  Text,
} from '@/components/ui';
import { showToast } from '@/design';
import { useReportContent, type ContentReference } from '@/hooks/moderation';
import { REPORT_REASONS, reportSchema } from '@/validation/posts';

interface ReportSheetProps {
  content: ContentReference;
  onClose: () => void;
}

export function ReportSheet({ content, onClose }: ReportSheetProps) {
  const { t } = useTranslation('community');
  const reportContent = useReportContent(content);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(reportSchema),
    defaultValues: { details: '' },
  });
  const { field, fieldState } = useController({ control, name: 'reason' });

  const submitReport = handleSubmit((reason) =>
    reportContent.mutate(reason, {
      onSuccess: () => {
        showToast(t('report.done'));
        onClose();
      },
    }),
  );

  return (
    <Sheet
      visible
      title={t('report.title')}
      isDirty={field.value === 'other' && 'details' in formState.dirtyFields}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          label={t('report.submit')}
          loading={reportContent.isPending}
          onPress={submitReport}
        />
      }
    >
      <Text color="textSecondary">{t('report.message')}</Text>
      <Stack gap="sm" role="radiogroup">
        {REPORT_REASONS.map((reason) => (
          <SelectableCard
            key={reason}
            selected={reason === field.value}
            onPress={() => field.onChange(reason)}
          >
            <Icon
              name={reason === field.value ? 'radio-button-on' : 'radio-button-off'}
              color={reason === field.value ? 'primary' : 'textSecondary'}
            />
            <Text variant="bodyStrong">{t(`report.reasons.${reason}`)}</Text>
          </SelectableCard>
        ))}
        <FieldError message={fieldState.error?.message} />
      </Stack>
      {field.value === 'other' && (
        <FormTextField control={control} name="details" multiline label={t('report.details')} />
      )}
    </Sheet>
  );
}
