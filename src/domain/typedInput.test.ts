import fc from 'fast-check';

import { normalizeTypedCode, parseTypedNumber } from './typedInput';

test.each([
  ['8,2', 8.2],
  ['８．２', 8.2],
  [' 8.2 ', 8.2],
  ['0,500', 0.5],
  ['30,000', 30_000],
  ['３０，０００', 30_000],
  ['', null],
  ['1e3', null],
  ['1,2,3', null],
])('parseTypedNumber(%j) is %s', (text, expectedNumber) => {
  expect(parseTypedNumber(text)).toBe(expectedNumber);
});

test('parseTypedNumber reads any whole number written with thousands separators', () => {
  fc.assert(
    fc.property(fc.nat(), (value) => parseTypedNumber(value.toLocaleString('en')) === value),
    { seed: 1 },
  );
});

test('normalizeTypedCode removes spaces and hyphens and converts full-width characters', () => {
  expect(normalizeTypedCode(' ａb-３ ４－5 ')).toBe('AB345');
});
