import fc from 'fast-check';

import { buildReminder } from '@/testing/diaryBuilders';

import { ISO_WEEKDAYS, MAX_TRIGGER_COUNT, planTriggers, type Reminder } from './reminderSchedule';

/** Saturday noon on the phone. Daylight saving starts during the following night. */
const NOW = new Date('2027-03-13T12:00:00-08:00');

function listTriggers(...reminders: Reminder[]) {
  return planTriggers(reminders, NOW).triggers.map(({ trigger }) => trigger);
}

test('a reminder on all days has one daily trigger per time', () => {
  expect(listTriggers(buildReminder({ times: ['08:00', '17:50'] }))).toEqual([
    { type: 'daily', hour: 8, minute: 0 },
    { type: 'daily', hour: 17, minute: 50 },
  ]);
});

test('a reminder with an end date has a trigger for each remaining local time', () => {
  expect(listTriggers(buildReminder({ times: ['08:00', '16:00'], endDate: '2027-03-14' }))).toEqual(
    [
      { type: 'date', timestampMs: Date.parse('2027-03-13T16:00:00-08:00') },
      { type: 'date', timestampMs: Date.parse('2027-03-14T08:00:00-07:00') },
      { type: 'date', timestampMs: Date.parse('2027-03-14T16:00:00-07:00') },
    ],
  );
});

test.each([{ enabled: false }, { endDate: '2027-03-12' }])(
  'a reminder with %j has no trigger',
  (fields) => {
    expect(listTriggers(buildReminder(fields))).toEqual([]);
  },
);

test('a long course keeps the repeating triggers and its nearest occurrences', () => {
  const course = buildReminder({ id: 'course', endDate: '2027-12-31' });

  const { triggers, firstOmitted } = planTriggers([buildReminder(), course], NOW);

  expect(triggers.filter(({ trigger }) => trigger.type === 'daily')).toHaveLength(1);
  expect(firstOmitted?.trigger.timestampMs).toBe(Date.parse('2027-05-14T16:00:00-07:00'));
});

test('any reminders fit the limit, with room for the renewal prompt when some are omitted', () => {
  const schedule = fc.record({
    times: fc.subarray(['00:00', '08:00', '12:00', '17:50', '23:59'], { minLength: 1 }),
    days: fc.subarray(ISO_WEEKDAYS, { minLength: 1 }),
    endDate: fc.constantFrom(null, '2027-03-01', '2027-03-20', '2100-12-31'),
    enabled: fc.boolean(),
  });
  const property = fc.property(fc.array(schedule, { maxLength: 30, size: 'max' }), (schedules) => {
    const { triggers, firstOmitted } = planTriggers(schedules.map(buildReminder), NOW);

    expect(triggers.length + (firstOmitted ? 1 : 0)).toBeLessThanOrEqual(MAX_TRIGGER_COUNT);
  });

  fc.assert(property, { seed: 1, numRuns: 50 });
});
