import { z } from 'zod';

export const displayNameSchema = z.object({ displayName: z.string().trim().min(1).max(30) });

export const profileSchema = displayNameSchema.extend({
  contactPhone: z.string().transform((text) => text.trim() || null),
});
