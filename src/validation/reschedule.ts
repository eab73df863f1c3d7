import { z } from 'zod';

import { createNumberField } from './fields';

export const rescheduleSchema = z.object({
  estimateKrw: createNumberField(z.number().int().min(0).max(10_000_000)),
  reason: z.string().trim().max(200),
});
