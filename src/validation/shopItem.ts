import { z } from 'zod';

import type { StoredImage } from '@/network/generated';

import { createNumberField } from './fields';

export const shopItemSchema = z
  .object({
    images: z.custom<StoredImage[]>(),
    name: z.string().trim().min(1).max(60),
    priceKrw: createNumberField(z.number().int().min(0).max(10_000_000)),
    // The server completes and checks the address.
    linkUrl: z.string().trim().min(1).max(2000),
    visible: z.boolean(),
  })
  .transform(({ images, ...item }) => ({ ...item, imageKey: images[0]?.key ?? null }));
