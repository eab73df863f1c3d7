import { z } from 'zod';

import { longTextField, scheduleFields, shortTextField } from './diaryFields';

/** The server parses the number and reports an invalid one under the field. */
const phoneField = shortTextField.transform((text) => text || null);

export const careSheetSchema = z.object({
  contactPhone: phoneField,
  feeding: longTextField,
  allergies: longTextField,
  temperament: longTextField,
  vetName: shortTextField,
  vetPhone: phoneField,
});

export const stayMedicineSchema = z.object({
  ...scheduleFields,
  instructions: z.string().trim().max(200),
});
