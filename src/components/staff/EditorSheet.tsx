import type { PropsWithChildren } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, showToast, type ButtonProps } from '@/components/ui';
import { applyFieldErrors } from '@/validation/fieldErrors';

interface EditorSheetProps<Values extends FieldValues, Output, Result> extends PropsWithChildren {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** A mutation's `mutateAsync`, which shows its own error toast. */
  onSave: (values: Output) => Promise<Result>;
  onClose: () => void;
  /** Replaces the "Saved" toast. */
  onSaved?: (result: Result) => void;
  submitButton?: Pick<ButtonProps, 'label' | 'variant'>;
}

/** A form sheet, open while mounted, that saves through `onSave` and then closes. */
export function EditorSheet<Values extends FieldValues, Output, Result>(
  props: EditorSheetProps<Values, Output, Result>,
) {
  const { title, form, onSave, onClose, onSaved, submitButton } = props;
  const { t } = useTranslation();

  const submit = form.handleSubmit(async (values) => {
    try {
      const result = await onSave(values);
      onClose();
      if (onSaved) onSaved(result);
      else showToast(t('saved'));
    } catch (error) {
      applyFieldErrors(error, form.setError);
    }
  });

  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      isDirty={form.formState.isDirty}
      footer={
        <Button
          label={t('actions.save')}
          {...submitButton}
          loading={form.formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      {props.children}
    </Sheet>
  );
}
