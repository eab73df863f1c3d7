import { z } from 'zod';

import { i18n } from '@/i18n';

function translateIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === null) return i18n.t('validation.required');
  if (issue.code === 'invalid_type' && issue.expected === 'int') {
    return i18n.t('validation.wholeNumber');
  }
  if (issue.code === 'too_small') {
    const minimum = Number(issue.minimum);
    if (issue.origin === 'array') return i18n.t('validation.chooseAtLeast', { minimum });
    if (issue.origin === 'number') return i18n.t('validation.tooSmall', { minimum });
    if (issue.input === '') return i18n.t('validation.required');
  }
  if (issue.code === 'too_big') {
    const maximum = Number(issue.maximum);
    if (issue.origin === 'array') return i18n.t('validation.chooseAtMost', { maximum });
    if (issue.origin === 'string') return i18n.t('validation.tooLong', { maximum });
    return i18n.t('validation.tooBig', { maximum });
  }
  return i18n.t('validation.invalid');
}

/** Makes zod report, in the user's language, every issue that has no message of its own. */
export function configureValidationMessages(): void {
  z.config({ localeError: translateIssue });
}
