const KOREAN_MOBILE_NUMBER = /^\+82(1\d)(\d{3,4})(\d{4})$/;

/** Writes a Korean mobile number in E.164 as 010-1234-5678. Any other text is unchanged. */
export function formatPhoneNumber(text: string): string {
  return text.replace(KOREAN_MOBILE_NUMBER, '0$1-$2-$3');
}
