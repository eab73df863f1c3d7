import { z } from 'zod';

import { createNumberField } from './fields';
import { amountKrwSchema } from './pricing';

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

export const staffMemberSchema = z.object({ identifier: z.string().trim().min(1).max(254) });

export const customerSchema = z.object({
  displayName: z.string().trim().min(1).max(30),
  contactPhone: z
    .string()
    .trim()
    .max(40)
    .transform((text) => text || null),
});

export const customerNoteSchema = z.object({ body: z.string().trim().min(1).max(1000) });
