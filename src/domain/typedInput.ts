const GROUPED_NUMBER = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;
const DECIMAL_NUMBER = /^-?(\d+[.,]?\d*|[.,]\d+)$/;

/** Converts full-width characters to ASCII and removes all whitespace. */
function compactText(text: string): string {
  return text.normalize('NFKC').replace(/\s/g, '');
}

/**
 * Parses a number as people type it: `8,2` and `８．２` are 8.2, and `30,000` is 30000.
 * Returns null when `text` is not a number.
 */
export function parseTypedNumber(text: string): number | null {
  const compactedText = compactText(text).replace('。', '.');
  if (GROUPED_NUMBER.test(compactedText)) return Number(compactedText.replaceAll(',', ''));
  if (DECIMAL_NUMBER.test(compactedText)) return Number(compactedText.replace(',', '.'));
  return null;
}

/** Normalizes a typed code or phone number: ASCII, upper case, without spaces or hyphens. */
export function normalizeTypedCode(text: string): string {
  return compactText(text)
    .replace(/[-‐-―−ー]/g, '')
    .toUpperCase();
}
