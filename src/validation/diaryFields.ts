// Field rules shared by the dog, diary and care forms. They repeat the server's limits, because a
// queued write must be checked offline.
import { z } from 'zod';

import { toLocalDate } from '@/domain/reminderSchedule';
import { toVenueDate } from '@/domain/venueTime';
import { MAX_WEIGHT_KG, MIN_WEIGHT_KG, roundWeight } from '@/domain/weight';
import { i18n } from '@/i18n';

import { createNumberField } from './fields';

export const MIN_DATE = '1990-01-01';
export const MAX_DATE = '2100-12-31';
export const MAX_TIME_COUNT = 8;

const weightRangeError = {
  error: () => i18n.t('dogs:form.weightRange', { minimum: MIN_WEIGHT_KG, maximum: MAX_WEIGHT_KG }),
};

export const weightField = createNumberField(
  z.number().min(MIN_WEIGHT_KG, weightRangeError).max(MAX_WEIGHT_KG, weightRangeError),
).transform(roundWeight);

export const dateField = z.iso.date().refine((date) => date >= MIN_DATE && date <= MAX_DATE, {
  error: () => i18n.t('diary:validation.dateRange'),
});

export const pastDateField = dateField.refine((date) => date <= toVenueDate(new Date()), {
  error: () => i18n.t('diary:errors.date_in_future'),
});

export const shortTextField = z.string().trim().max(40);
export const longTextField = z.string().trim().max(500);

export const scheduleFields = {
  label: shortTextField.min(1),
  times: z
    .array(z.string())
    .min(1, { error: () => i18n.t('diary:validation.timeRequired') })
    .max(MAX_TIME_COUNT),
  days: z
    .array(z.number())
    .min(1, { error: () => i18n.t('diary:validation.dayRequired') })
    .transform((days) => [...days].sort()),
  endDate: dateField
    .refine((date) => date >= toLocalDate(new Date()), {
      error: () => i18n.t('diary:validation.dateInPast'),
    })
    .nullable(),
};
