import fc from 'fast-check';

import {
  addCalendarDays,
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

test("countCalendarDays ignores the daylight saving of the phone's time zone", () => {
  expect(countCalendarDays('2027-10-02', '2027-11-01')).toBe(30);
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
