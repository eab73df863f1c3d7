import type { FieldValues, Path, UseFormSetError } from 'react-hook-form';
import { z } from 'zod';

import { i18n } from '@/i18n';
import { hasErrorStatus, type ApiError } from '@/network/apiError';
import { translateErrorCode } from '@/network/errorMessage';

const fieldErrorsSchema = z.record(
  z.string(),
  z.object({ code: z.string(), context: z.looseObject({}).optional() }),
);

export function hasFieldErrors(error: unknown): error is ApiError {
  return hasErrorStatus(error, 422) && 'fields' in error.details;
}

/** Shows a 422 response's `details.fields` under the form fields of the same names. */
export function applyFieldErrors<Values extends FieldValues>(
  error: unknown,
  setError: UseFormSetError<Values>,
): void {
  if (!hasFieldErrors(error)) return;
  const errorByField = fieldErrorsSchema.safeParse(error.details.fields).data ?? {};
  for (const [field, { code, context }] of Object.entries(errorByField)) {
    const message = translateErrorCode(code, context) ?? i18n.t('validation.invalid');
    setError(field as Path<Values>, { type: 'server', message });
  }
}
