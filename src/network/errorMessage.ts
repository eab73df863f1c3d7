import { i18n, NAMESPACES } from '@/i18n';

import { ApiError } from './apiError';

/** Codes whose message is shown when the server's own code has no translation. */
const DEFAULT_CODE_BY_STATUS: Record<number, string> = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'not_found',
  409: 'conflict',
  413: 'payload_too_large',
  422: 'invalid_input',
  429: 'rate_limited',
  503: 'service_unavailable',
};

/** Translates `errors.<code>` from whichever namespace defines it, interpolating `details`. */
export function translateErrorCode(code: string, details: object = {}): string | undefined {
  const options = { ns: NAMESPACES, replace: details, defaultValue: '' };
  return i18n.t(`errors.${code}`, options) || undefined;
}

/** Returns the message to show for `error`, in the user's language. */
export function getErrorMessage(error: unknown): string {
  const unknownMessage = i18n.t('errors.unknown');
  if (!(error instanceof ApiError)) return unknownMessage;
  return (
    translateErrorCode(error.code, error.details) ??
    translateErrorCode(DEFAULT_CODE_BY_STATUS[error.status ?? 0] ?? 'unknown') ??
    unknownMessage
  );
}
