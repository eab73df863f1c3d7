import type { UseMutationResult } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, showToast, type ButtonProps } from '@/components/ui';
import { applyFieldErrors } from '@/validation/fieldErrors';

interface EditorSheetProps<Values extends FieldValues, Output, Result> extends PropsWithChildren {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  mutation: Pick<UseMutationResult<Result, Error, Output>, 'mutate' | 'isPending'>;
  onClose: () => void;
  /** Replaces the "Saved" toast. */
  onSaved?: (result: Result) => void;
  submitButton?: Pick<ButtonProps, 'label' | 'variant'>;
  secondaryAction?: ReactNode;
}

/** A form sheet, open while mounted, that saves through `mutation` and then closes. */
export function EditorSheet<Values extends FieldValues, Output, Result>(
  props: EditorSheetProps<Values, Output, Result>,
) {
  const { title, form, mutation, onClose, onSaved, submitButton, secondaryAction } = props;
  const { t } = useTranslation();

  const submit = form.handleSubmit((values) =>
    mutation.mutate(values, {
      onSuccess: (result) => {
        onClose();
        if (onSaved) onSaved(result);
        else showToast(t('saved'));
      },
      onError: (error) => applyFieldErrors(error, form.setError),
    }),
  );

  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      isDirty={form.formState.isDirty}
      footer={
        <>
          <Button
            label={t('actions.save')}
            {...submitButton}
            loading={mutation.isPending}
            onPress={submit}
          />
          {secondaryAction}
        </>
      }
    >
      {props.children}
    </Sheet>
  );
}
