import fc from 'fast-check';

import {
  addCalendarDays,
  addCalendarMonths,
  countCalendarDays,
  toVenueDate,
  toVenueInstant,
  toVenueTime,
} from './venueTime';

test.each([
  ['2027-03-01T14:59:59Z', '2027-03-01'],
  ['2027-03-01T15:00:00Z', '2027-03-02'],
  ['2020-07-22', '2020-07-22'],
])('toVenueDate(%s) is %s', (value, expectedDate) => {
  expect(toVenueDate(value)).toBe(expectedDate);
});

test('toVenueInstant interprets the time in Seoul', () => {
  expect(new Date(toVenueInstant('2027-03-06', '10:00'))).toEqual(new Date('2027-03-06T01:00:00Z'));
});

test('addCalendarDays crosses the end of a month', () => {
  expect(addCalendarDays('2027-02-28', 1)).toBe('2027-03-01');
});

test.each([
  ['2027-01-31', 1, '2027-02-28'],
  ['2027-03-14', -12, '2026-03-14'],
  ['2027-02-28T15:00:00Z', 1, '2027-04-01'],
])('addCalendarMonths(%s, %i) is %s', (date, monthCount, expectedDate) => {
  expect(addCalendarMonths(date, monthCount)).toBe(expectedDate);
});

// Daylight saving ends on 31 October in Berlin, and on 7 November in the tests' Los Angeles.
test.each([
  ['2027-10-31', '2027-11-01', 1],
  ['2027-10-02', '2027-11-01', 30],
  ['2027-11-07', '2027-11-08', 1],
  ['2027-10-09', '2027-11-08', 30],
])('countCalendarDays from %s to %s is %i across daylight saving', (start, end, expectedCount) => {
  expect(countCalendarDays(start, end)).toBe(expectedCount);
});

test('toVenueDate and toVenueTime agree with the Asia/Seoul time zone', () => {
  const instants = fc.date({
    min: new Date('1990-01-01'),
    max: new Date('2100-01-01'),
    noInvalidDate: true,
  });

  fc.assert(
    fc.property(instants, (instant) => {
      // The Swedish locale writes `YYYY-MM-DD HH:mm:ss`.
      const expectedText = instant.toLocaleString('sv', { timeZone: 'Asia/Seoul' }).slice(0, 16);
      expect(`${toVenueDate(instant)} ${toVenueTime(instant)}`).toBe(expectedText);
    }),
    { seed: 1 },
  );
});
