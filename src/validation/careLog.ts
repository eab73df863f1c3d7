import { z } from 'zod';

export const careLogSchema = z.object({
  mood: z.enum(['great', 'calm', 'tired', 'anxious']),
  meal: z.enum(['all', 'half', 'little', 'refused', 'not_served']),
  stool: z.enum(['normal', 'soft', 'diarrhea', 'hard', 'none']),
  nap: z.enum(['none', 'half_hour', 'one_hour', 'two_hours']),
  note: z.string().trim().max(1000),
});

export type CareLogForm = z.infer<typeof careLogSchema>;

export const NORMAL_DAY: CareLogForm = {
  mood: 'great',
  meal: 'all',
  stool: 'normal',
  nap: 'one_hour',
  note: '',
};
