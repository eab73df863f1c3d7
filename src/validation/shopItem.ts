import { z } from 'zod';

import type { StoredImage } from '@/network/generated';

import { createNumberField } from './fields';
import { amountKrwSchema } from './pricing';

export const shopItemSchema = z
  .object({
    images: z.custom<StoredImage[]>(),
    name: z.string().trim().min(1).max(60),
    priceKrw: createNumberField(amountKrwSchema),
    // The server completes and checks the address.
    linkUrl: z.string().trim().min(1).max(2000),
    visible: z.boolean(),
  })
  .transform(({ images, ...item }) => ({ ...item, imageKey: images[0]?.key ?? null }));
