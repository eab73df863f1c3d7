import { z } from 'zod';

import { typedNumber } from './fields';

export const rescheduleSchema = z.object({
  estimateKrw: typedNumber(z.number().int().min(0).max(10_000_000)),
  reason: z.string().trim().max(200),
});
