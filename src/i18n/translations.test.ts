import { i18n, NAMESPACES } from './index';
import { resolveLanguage } from './languages';

function flattenMessages(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[`${prefix}${key}`, value] as [string, string]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

/** Maps each key to its placeholders. Only English has a singular form, so those are left out. */
function getPlaceholdersByKey(language: string, namespace: string) {
  return Object.fromEntries(
    flattenMessages(i18n.getResourceBundle(language, namespace))
      .filter(([key]) => !key.endsWith('_one'))
      .map(([key, message]) => [key, [...new Set(message.match(/(?<={{)\w+/g))].sort()]),
  );
}

describe.each(['ko', 'ja', 'zh'])('%s', (language) => {
  test.each(NAMESPACES)('%s has the keys and placeholders of English', (namespace) => {
    expect(getPlaceholdersByKey(language, namespace)).toEqual(
      getPlaceholdersByKey('en', namespace),
    );
  });
});

test('no error code is translated in two namespaces', () => {
  const codes = NAMESPACES.flatMap((namespace) =>
    Object.keys(i18n.getResourceBundle('en', namespace).errors ?? {}),
  );

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});

test.each([
  [['ja', 'en'], 'ja'],
  [['de', 'en'], 'en'],
  [['de', null], 'ko'],
])('resolveLanguage(%j) is %s', (languageCodes, expectedLanguage) => {
  expect(resolveLanguage(languageCodes)).toBe(expectedLanguage);
});
