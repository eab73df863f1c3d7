import { buildSlots } from '@/testing/bookingBuilders';

import {
  EMPTY_SCHEDULE,
  listPeriods,
  listSessionEndOptions,
  resolveStartTime,
  selectDate,
  toggleDates,
} from './bookingSchedule';

test.each([
  ['hotel', ['2027-03-10'], '2027-03-12', ['2027-03-10', '2027-03-12']],
  ['hotel', ['2027-03-10'], '2027-03-08', ['2027-03-08']],
  ['daycare', ['2027-03-10', '2027-03-12'], '2027-03-15', ['2027-03-15']],
  ['playroom', ['2027-03-10'], '2027-03-12', ['2027-03-12']],
] as const)('selectDate for %s with %j and %s returns %j', (service, dates, date, expected) => {
  expect(selectDate(service, { ...EMPTY_SCHEDULE, dates: [...dates] }, date)).toEqual(expected);
});

test('toggleDates completes a partly selected set', () => {
  expect(toggleDates(['2027-03-09'], ['2027-03-02', '2027-03-09'])).toEqual([
    '2027-03-02',
    '2027-03-09',
  ]);
});

test('toggleDates removes a fully selected set', () => {
  expect(toggleDates(['2027-03-02', '2027-03-04'], ['2027-03-02'])).toEqual(['2027-03-04']);
});

test('a session cannot be extended across a full slot', () => {
  const options = listSessionEndOptions(buildSlots('2027-03-06', [5, 5, 1, 5]), '10:00', 2);

  expect(options.filter(({ isFull }) => !isFull).map(({ time }) => time)).toEqual([
    '11:00',
    '11:30',
  ]);
});

test('a session start that is no longer offered is cleared', () => {
  expect(resolveStartTime('playroom', ['10:00', '10:30'], '09:00')).toBeNull();
});

test('a hotel stay without a check-out date has no period', () => {
  const schedule = { ...EMPTY_SCHEDULE, dates: ['2027-03-10'], startTime: '10:00' };

  expect(listPeriods('hotel', { ...schedule, endTime: '18:00' })).toEqual([]);
});
