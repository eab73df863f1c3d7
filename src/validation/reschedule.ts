import { z } from 'zod';

import { createNumberField } from './fields';
import { amountKrwSchema } from './pricing';

export const rescheduleSchema = z.object({
  estimateKrw: createNumberField(amountKrwSchema),
  reason: z.string().trim().max(200),
});
