import type { FieldValues, Path, UseFormSetError } from 'react-hook-form';
import { z } from 'zod';

import { i18n } from '@/i18n';
import { hasErrorStatus } from '@/network/apiError';
import { translateErrorCode } from '@/network/errorMessage';

const fieldErrorsSchema = z.record(z.string(), z.string());

/** Shows a 422 response's `details.fields` under the form fields of the same names. */
export function applyFieldErrors<Values extends FieldValues>(
  error: unknown,
  setError: UseFormSetError<Values>,
): void {
  if (!hasErrorStatus(error, 422)) return;
  const codeByField = fieldErrorsSchema.safeParse(error.details.fields).data ?? {};
  for (const [field, code] of Object.entries(codeByField)) {
    const message = translateErrorCode(code, error.details) ?? i18n.t('validation.invalid');
    setError(field as Path<Values>, { type: 'server', message });
  }
}
