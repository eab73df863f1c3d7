import { z } from 'zod';

import { i18n } from '@/i18n';

import { createNumberField } from './fields';
import { amountKrwSchema } from './pricing';
import { IDENTIFIER_SCHEMAS } from './signIn';

const reasonSchema = z.string().trim().max(200);

export const adjustmentSchema = z.object({
  estimateKrw: createNumberField(amountKrwSchema),
  reason: reasonSchema.min(1),
});

export const rejectionSchema = z.object({ reason: reasonSchema });

export const cancellationSchema = z.object({
  reason: reasonSchema.min(1),
  returnVoucher: z.boolean(),
});

function isPhoneNumberOrEmail(identifier: string): boolean {
  return Object.values(IDENTIFIER_SCHEMAS).some(
    (schema) => schema.safeParse({ identifier }).success,
  );
}

export const staffMemberSchema = z.object({
  identifier: z
    .string()
    .trim()
    .min(1)
    .max(254)
    .refine(isPhoneNumberOrEmail, { error: () => i18n.t('staff:team.invalidIdentifier') }),
});

export const customerSchema = z.object({
  displayName: z.string().trim().min(1).max(30),
  contactPhone: z
    .string()
    .trim()
    .max(40)
    .transform((text) => text || null),
});

export const customerNoteSchema = z.object({ body: z.string().trim().min(1).max(1000) });
