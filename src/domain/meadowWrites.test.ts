import fc from 'fast-check';

import { buildMeadow, MEADOW_TIME } from '@/testing/meadowBuilders';

import { applyMeadowWrite, type MeadowWrite } from './meadowWrites';

const appearance = { coat: 'gray', ears: 'erect' } as const;

const writeArbitrary = fc
  .uuid()
  .chain((id) =>
    fc.constantFrom<MeadowWrite>(
      { kind: 'care', id, dogId: 'dog-1', action: 'meal', performedAt: MEADOW_TIME },
      { kind: 'care', id, dogId: 'dog-2', action: 'treat', performedAt: MEADOW_TIME },
      { kind: 'createDog', dogId: 'dog-2', name: 'Kong', appearance, createdAt: MEADOW_TIME },
      { kind: 'updateDog', dogId: 'dog-1', appearance },
      { kind: 'purchase', decorationId: 'ball-1', position: { x: 0, y: 1 } },
      { kind: 'place', decorationId: 'ball-1', position: null },
    ),
  );

test('applying a write twice equals applying it once', () => {
  const property = fc.property(fc.array(writeArbitrary), writeArbitrary, (earlierWrites, write) => {
    const meadow = [...earlierWrites, write].reduce(applyMeadowWrite, buildMeadow());
    expect(applyMeadowWrite(meadow, write)).toEqual(meadow);
  });
  fc.assert(property, { seed: 1 });
});

test('no sequence of writes makes the balance negative', () => {
  const property = fc.property(fc.array(writeArbitrary, { minLength: 10 }), (writes) => {
    expect(writes.reduce(applyMeadowWrite, buildMeadow()).boneBalance).toBeGreaterThanOrEqual(0);
  });
  fc.assert(property, { seed: 1 });
});
