import { z } from 'zod';

import { parseTypedNumber } from '@/domain/typedInput';
import { i18n } from '@/i18n';

/** A text field that holds a number as people type it, checked by `numberSchema`. */
export function createNumberField(numberSchema: z.ZodNumber = z.number()) {
  return z
    .string()
    .trim()
    .min(1)
    .transform(parseTypedNumber)
    .pipe(z.number({ error: () => i18n.t('validation.number') }))
    .pipe(numberSchema);
}

/** Like `createNumberField`, but an empty field is null. */
export function createOptionalNumberField(numberSchema: z.ZodNumber = z.number()) {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(createNumberField(numberSchema).nullable());
}
