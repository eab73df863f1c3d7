import { i18n } from '@/i18n';

import { ApiError } from './apiError';
import { getErrorMessage } from './errorMessage';

test("getErrorMessage finds a code in a feature's namespace and interpolates the details", () => {
  i18n.addResource('en', 'shop', 'errors.sample_code', 'Only {{limit}} left');

  expect(getErrorMessage(new ApiError('sample_code', 409, { limit: 2 }))).toBe('Only 2 left');
});

test('getErrorMessage falls back to the message of the status for an untranslated code', () => {
  expect(getErrorMessage(new ApiError('new_code', 403))).toBe("You don't have access to this.");
});

test('getErrorMessage never shows the message of an unexpected error', () => {
  expect(getErrorMessage(new TypeError('x is undefined'))).toBe(
    'Something went wrong. Please try again.',
  );
});
