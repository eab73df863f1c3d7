import { buildMeadow, buildMeadowDog, MEADOW_RULES, MEADOW_TIME } from '@/testing/meadowBuilders';

import meterTable from '../../server/tests/meadow/meter_cases.json';

import { decayMeters, findCareRefusal, getDogMood } from './meadowCare';
import { applyMeadowWrite } from './meadowWrites';

const START_MS = Date.parse(MEADOW_TIME);

test.each(meterTable.cases)('meters match the server: $name', (testCase) => {
  const dogs = [buildMeadowDog(testCase.initial)];
  let meadow = buildMeadow({ dogs, boneBalance: meterTable.initialBoneBalance });

  for (const [index, step] of testCase.steps.entries()) {
    const nowMs = START_MS + step.atSec * 1000;
    const rule = MEADOW_RULES.careActions.find(({ action }) => action === step.action)!;
    const refusal = findCareRefusal(meadow.dogs[0]!, rule, { ...meadow, nowMs });
    expect(refusal).toBe(step.refusal);
    if (refusal) continue;
    meadow = applyMeadowWrite(meadow, {
      kind: 'care',
      id: `action-${index}`,
      dogId: 'dog-1',
      action: rule.action,
      performedAt: new Date(nowMs).toISOString(),
    });
  }

  const readTimeMs = START_MS + testCase.readAtSec * 1000;
  const { hunger, joy } = decayMeters(meadow.dogs[0]!, readTimeMs, MEADOW_RULES);
  expect({ hunger, joy, boneBalance: meadow.boneBalance }).toEqual(testCase.expected);
});

test.each([
  [29, 0, 'hungry'],
  [30, 29, 'sleepy'],
  [30, 30, 'content'],
  [100, 79, 'content'],
  [80, 80, 'delighted'],
])('getDogMood with hunger %d and joy %d is %s', (hunger, joy, expectedMood) => {
  expect(getDogMood({ hunger, joy })).toBe(expectedMood);
});
