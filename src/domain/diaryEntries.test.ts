import { buildDiaryEntry, buildDog } from '@/testing/diaryBuilders';

import {
  findNextAnniversary,
  formatCountdown,
  listDdayEvents,
  listUpcomingEvents,
  sortEntries,
  suggestDueDate,
} from './diaryEntries';

const TODAY = '2027-03-01';

test.each([
  [9, 'D-9'],
  [0, 'D-Day'],
  [-1, 'D+1'],
])('formatCountdown(%i) is %s', (dayCount, expectedText) => {
  expect(formatCountdown(dayCount)).toBe(expectedText);
});

test.each([
  ['2020-03-01', '2027-03-01', { date: '2027-03-01', yearCount: 7 }],
  ['2020-02-28', '2027-03-01', { date: '2028-02-28', yearCount: 8 }],
  ['2024-02-29', '2027-03-01', { date: '2028-02-29', yearCount: 4 }],
  ['2029-05-05', '2027-03-01', { date: '2029-05-05', yearCount: 0 }],
])('the next anniversary of %s on %s is %j', (date, today, expectedAnniversary) => {
  expect(findNextAnniversary(date, today)).toEqual(expectedAnniversary);
});

test('a birthday on 29 February falls on the 28th in other years', () => {
  const events = listDdayEvents(buildDog({ birthDate: '2024-02-29' }), [], '2027-02-01');

  expect(events).toMatchObject([{ date: '2027-02-28', remainingDayCount: 27 }]);
});

test('listDdayEvents lists upcoming days before past days, nearest first', () => {
  const entries = ['2027-01-01', '2027-04-01', '2027-02-28', '2027-03-01'].map((date) =>
    buildDiaryEntry({ id: date, type: 'dday', date }),
  );

  const dates = listDdayEvents(buildDog(), entries, TODAY).map(({ date }) => date);

  expect(dates).toEqual(['2027-03-01', '2027-04-01', '2027-02-28', '2027-01-01']);
});

test('sortEntries puts the later created entry first within a date', () => {
  const entries = [1, 2].map((sequenceNumber) => buildDiaryEntry({ sequenceNumber }));

  expect(sortEntries(entries).map((entry) => entry.sequenceNumber)).toEqual([2, 1]);
});

test.each([
  ['rabies', '2027-01-31', '2028-01-31'],
  ['heartworm', '2027-01-31', '2027-02-28'],
] as const)('%s given on %s is next due on %s', (vaccine, date, expectedDate) => {
  expect(suggestDueDate(vaccine, date)).toBe(expectedDate);
});

test.each([
  ['2027-02-01', 1],
  ['2027-03-31', 1],
  ['2027-04-01', 0],
])('a vaccination due on %s gives %i upcoming events', (nextDueDate, expectedCount) => {
  const entry = buildDiaryEntry({ type: 'vaccine', vaccine: 'rabies', nextDueDate });

  expect(listUpcomingEvents([buildDog()], [entry], TODAY)).toHaveLength(expectedCount);
});

test('a renewed vaccination is no longer upcoming', () => {
  const entries = [
    { id: 'old', date: '2026-03-05', nextDueDate: '2027-03-05' },
    { id: 'new', date: '2027-03-01', nextDueDate: '2028-03-01' },
  ].map((fields) => buildDiaryEntry({ type: 'vaccine', vaccine: 'rabies', ...fields }));

  expect(listUpcomingEvents([buildDog()], entries, TODAY)).toEqual([]);
});
