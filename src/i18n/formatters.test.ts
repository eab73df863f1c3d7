import { createFormatters } from './formatters';

const english = createFormatters('en');

test.each([
  ['en', '₩30,000'],
  ['ko', '30,000원'],
  ['ja', '₩30,000'],
] as const)('formatKrw in %s is %s', (language, expectedText) => {
  expect(createFormatters(language).formatKrw(30_000)).toBe(expectedText);
});

test.each([
  ['en', 'Sat 6 Mar, 00:30'],
  ['ko', '3월 6일(토) 00:30'],
  ['ja', '3月6日(土) 00:30'],
  ['zh', '3月6日 周六 00:30'],
] as const)('formatDateTime in %s shows venue time', (language, expectedText) => {
  expect(createFormatters(language).formatDateTime('2027-03-05T15:30:00Z')).toBe(expectedText);
});

test('formatDate keeps the day of a calendar date', () => {
  expect(english.formatDate('2020-07-22', 'withYear')).toBe('22 Jul 2020');
});

test.each([
  ['2027-01-22', 'Fri 22 Jan'],
  ['2027-01-25', 'Fri 22 – Mon 25 Jan'],
  ['2027-02-01', 'Fri 22 Jan – Mon 1 Feb'],
])('formatDateRange from 2027-01-22 to %s is %s', (endDate, expectedText) => {
  expect(english.formatDateRange('2027-01-22', endDate)).toBe(expectedText);
});

test('formatWeekday counts Monday as 1 and Sunday as 7', () => {
  expect([english.formatWeekday(1), english.formatWeekday(7)]).toEqual(['Mon', 'Sun']);
});

test.each([
  ['2027-03-10T03:00:30Z', 'Just now'],
  ['2027-03-10T02:55:00Z', '5 min ago'],
  ['2027-03-10T00:00:00Z', '3 h ago'],
  ['2027-03-08T03:00:00Z', '2 d ago'],
  ['2026-12-01T03:00:00Z', '1 Dec 2026'],
])('formatElapsedTime of %s is %s', (instant, expectedText) => {
  expect(english.formatElapsedTime(instant, new Date('2027-03-10T03:00:00Z'))).toBe(expectedText);
});

test.each([
  ['en', 'Bori, Kong'],
  ['ja', 'Bori、Kong'],
] as const)('formatList in %s is %s', (language, expectedText) => {
  expect(createFormatters(language).formatList(['Bori', 'Kong'])).toBe(expectedText);
});
