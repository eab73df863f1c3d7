import { z } from 'zod';

import { normalizeTypedCode } from '@/domain/typedInput';
import { i18n } from '@/i18n';

export type SignInMethod = 'phone' | 'email';

export const SIGN_IN_CODE_LENGTH = 6;

// These only reject clearly malformed input; the server normalizes and validates in full.
export const IDENTIFIER_SCHEMAS = {
  phone: z.object({
    identifier: z
      .string()
      .trim()
      .refine((text) => /^\+?[\d().]{7,20}$/.test(normalizeTypedCode(text)), {
        error: () => i18n.t('auth:errors.invalid_phone_number'),
      }),
  }),
  email: z.object({
    identifier: z
      .string()
      .trim()
      .refine((text) => /^[^@]+@[^@]+$/.test(text.normalize('NFKC')), {
        error: () => i18n.t('auth:errors.invalid_email'),
      }),
  }),
} satisfies Record<SignInMethod, z.ZodType>;

export const signInCodeSchema = z.object({
  code: z
    .string()
    .transform(normalizeTypedCode)
    .refine((code) => /^\d+$/.test(code) && code.length === SIGN_IN_CODE_LENGTH, {
      error: () => i18n.t('auth:code.invalid'),
    }),
});
