import fc from 'fast-check';

import { buildDiaryEntry, buildFiveYearsOfWeights } from '@/testing/diaryBuilders';

import { buildWeightSeries, calculateWeightTicks } from './weightSeries';

const TODAY = '2027-03-01';

test('buildWeightSeries keeps the range, oldest first', () => {
  const points = buildWeightSeries(buildFiveYearsOfWeights(), 'month', TODAY);

  expect([points[0].date, points.at(-1)?.date]).toEqual(['2027-02-01', '2027-03-01']);
});

test('buildWeightSeries keeps the latest weight of a date', () => {
  const entries = [8.4, 8.2].map((valueKg) => buildDiaryEntry({ valueKg }));

  expect(buildWeightSeries(entries, 'all', TODAY)).toMatchObject([{ weightKg: 8.4 }]);
});

test('calculateWeightTicks encloses any weights with 2 to 5 ticks', () => {
  const weightsKg = fc.array(
    fc.integer({ min: 1, max: 1200 }).map((tenths) => tenths / 10),
    { minLength: 1 },
  );
  const property = fc.property(weightsKg, (values) => {
    const ticks = calculateWeightTicks(
      values.map((weightKg) => ({ date: TODAY, dayNumber: 0, weightKg })),
    );

    expect([2, 3, 4, 5]).toContain(ticks.length);
    expect(ticks[0]).toBeLessThan(Math.min(...values));
    expect(ticks.at(-1)).toBeGreaterThan(Math.max(...values));
  });

  fc.assert(property, { seed: 1 });
});
