import fc from 'fast-check';

import { insertMessage, isMessageTooLong } from './chat';

test('insertMessage orders any arrival order and drops repeats', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 20 })), (sequences) => {
      const messages = sequences
        .map((sequence) => ({ sequence }))
        .reduce<{ sequence: number }[]>(insertMessage, []);

      const expectedSequences = [...new Set(sequences)].sort((first, second) => second - first);
      expect(messages.map(({ sequence }) => sequence)).toEqual(expectedSequences);
    }),
    { seed: 1 },
  );
});

test.each([
  [2000, false],
  [2001, true],
])('isMessageTooLong for %i emoji is %s', (emojiCount, expectedResult) => {
  expect(isMessageTooLong(` ${'🐶'.repeat(emojiCount)} `)).toBe(expectedResult);
});
