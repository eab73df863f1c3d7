import type { TextStyle } from 'react-native';

import { fontFamilies, textVariants, type TextVariant } from './tokens';

const SYSTEM_FONT_LANGUAGES = ['ja', 'zh'];
const CJK_CHARACTER = /[\u1100-\u11FF\u3000-\u9FFF\uAC00-\uD7AF]/;

function getFontStyle(variant: TextVariant, language: string, content: string): TextStyle {
  const { face } = textVariants[variant];
  if (face === 'wordmark') return { fontFamily: fontFamilies.display, letterSpacing: -1 };
  if (SYSTEM_FONT_LANGUAGES.includes(language)) {
    return { fontWeight: face === 'regular' ? '400' : '700' };
  }
  if (face === 'regular' || face === 'bold') return { fontFamily: fontFamilies[face] };
  // Montserrat has no Hangul, and one line must not mix two fonts.
  const isLatin = !CJK_CHARACTER.test(content) && (face === 'figure' || language === 'en');
  return isLatin
    ? { fontFamily: fontFamilies.display, letterSpacing: -0.2 }
    : { fontFamily: fontFamilies.bold };
}

/** Returns the font, size and line height for `content` shown as `variant` in `language`. */
export function getTextStyle(variant: TextVariant, language: string, content = ''): TextStyle {
  const { fontSize, lineHeight } = textVariants[variant];
  return { fontSize, lineHeight, ...getFontStyle(variant, language, content) };
}
