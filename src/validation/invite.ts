import { z } from 'zod';

import { normalizeTypedCode } from '@/domain/typedInput';
import { i18n } from '@/i18n';

/** Reads a typed code, or the code in a pasted invite link or message. */
function parseInviteCode(text: string): string {
  return normalizeTypedCode(/code=(\w+)/.exec(text)?.[1] ?? text);
}

export const joinSchema = z.object({
  code: z
    .string()
    .transform(parseInviteCode)
    .pipe(z.string().regex(/^[A-Z0-9]{6}$/, { error: () => i18n.t('family:join.codeFormat') })),
});
