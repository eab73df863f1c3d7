import { formatPhoneNumber } from './phoneNumber';

test.each([
  ['+821012345678', '010-1234-5678'],
  ['+819012345678', '+819012345678'],
  ['jiwoo@example.org', 'jiwoo@example.org'],
])('formatPhoneNumber(%s) is %s', (text, expectedText) => {
  expect(formatPhoneNumber(text)).toBe(expectedText);
});
