import { z } from 'zod';

import { i18n } from '@/i18n';
import type { StoredImage } from '@/network/generated';

import { pastDateField, weightField } from './diaryFields';

export const dogNameSchema = z.string().trim().min(1).max(20);

export const dogSchema = z.object({
  photo: z.custom<StoredImage | null>(),
  name: dogNameSchema,
  breed: z.string().min(1),
  weightKg: weightField,
  birthDate: pastDateField.nullable(),
  sex: z.enum(['male', 'female'], { error: () => i18n.t('dogs:form.chooseSex') }),
  neutered: z.boolean(),
  allowsVisitorPosts: z.boolean(),
});

export type DogFormInput = z.input<typeof dogSchema>;
export type DogFormOutput = z.output<typeof dogSchema>;
