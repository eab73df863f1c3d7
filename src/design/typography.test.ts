import { getTextStyle } from './typography';

test.each([
  ['title', 'en', 'Hello', 'Montserrat-Bold'],
  ['title', 'en', 'Hello, 지우', 'Pretendard-Bold'],
  ['title', 'ko', 'Bori', 'Pretendard-Bold'],
  ['figure', 'ko', '14 / 15', 'Montserrat-Bold'],
  ['figure', 'ko', '30,000원', 'Pretendard-Bold'],
  ['body', 'en', 'Hello', 'Pretendard-Regular'],
  ['figure', 'ja', '14 / 15', undefined],
  ['body', 'zh', '你好', undefined],
  ['wordmark', 'ja', 'sallang', 'Montserrat-Bold'],
] as const)('%s in %s sets "%s" in %s', (variant, language, content, expectedFontFamily) => {
  expect(getTextStyle(variant, language, content).fontFamily).toBe(expectedFontFamily);
});
