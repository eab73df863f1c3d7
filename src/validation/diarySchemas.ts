import { z } from 'zod';

import { i18n } from '@/i18n';
import type { Vaccine } from '@/network/generated';

import {
  dateField,
  longTextField,
  pastDateField,
  scheduleFields,
  shortTextField,
  weightField,
} from './diaryFields';

/** Every entry form has all of these fields, and shows those that apply to its type. */
const entryFields = z.object({
  date: pastDateField,
  title: shortTextField,
  memo: longTextField,
  valueKg: z.string().transform(() => null),
  repeatsYearly: z.boolean(),
  vaccine: z.custom<Vaccine | 'other'>().transform((value) => (value === 'other' ? null : value)),
  clinic: shortTextField.transform((clinic) => clinic || null),
  nextDueDate: dateField.nullable(),
});

export const diaryEntrySchema = z
  .discriminatedUnion('type', [
    entryFields.extend({ type: z.literal('dday'), date: dateField }),
    entryFields.extend({ type: z.literal('weight'), valueKg: weightField }),
    entryFields.extend({ type: z.literal('vaccine') }),
    entryFields.extend({ type: z.literal('vet') }),
  ])
  .refine(
    ({ type, title, vaccine }) => title || type === 'weight' || (type === 'vaccine' && vaccine),
    {
      path: ['title'],
      error: () => i18n.t('validation.required'),
    },
  )
  .refine(({ date, nextDueDate }) => nextDueDate === null || nextDueDate > date, {
    path: ['nextDueDate'],
    error: () => i18n.t('diary:errors.due_date_not_after_date'),
  });

export type DiaryEntryFormInput = z.input<typeof diaryEntrySchema>;
export type DiaryEntryFormOutput = z.output<typeof diaryEntrySchema>;

export const reminderSchema = z.object({ ...scheduleFields, kind: z.enum(['meal', 'medicine']) });
