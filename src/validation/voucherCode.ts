import { z } from 'zod';

import { normalizeTypedCode } from '@/domain/typedInput';
import { i18n } from '@/i18n';

const CODE_LENGTH = 6;

export const voucherCodeSchema = z.object({
  code: z
    .string()
    .transform(normalizeTypedCode)
    .pipe(z.string().length(CODE_LENGTH, { error: () => i18n.t('rewards:redeem.codeLength') })),
});
