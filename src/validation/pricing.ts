import { z } from 'zod';

import type { PriceRuleUpdate, Service, SizeClass } from '@/network/generated';

import { createOptionalNumberField, createNumberField } from './fields';

const MAX_AMOUNT_KRW = 10_000_000;

export const amountKrwSchema = z.number().int().min(0).max(MAX_AMOUNT_KRW);

/** The rules of one service. An empty `breedGroupId` means no surcharge. */
export const servicePricesSchema = z
  .object({
    breedGroupId: z.string(),
    rules: z.array(
      z.object({
        service: z.custom<Service>(),
        sizeClass: z.custom<SizeClass>(),
        baseKrw: createNumberField(amountKrwSchema),
        breedSurchargeKrw: createOptionalNumberField(amountKrwSchema),
      }),
    ),
  })
  .transform(({ breedGroupId, rules }): PriceRuleUpdate[] =>
    rules.map((rule) => ({
      ...rule,
      breedGroupId: breedGroupId || null,
      breedSurchargeKrw: breedGroupId ? (rule.breedSurchargeKrw ?? 0) : 0,
    })),
  );

export const breedGroupSchema = z.object({
  name: z.string().trim().min(1).max(40),
  breeds: z.array(z.string()).min(1),
});
