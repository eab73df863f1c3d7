import { buildBreed } from '@/testing/diaryBuilders';

import { isCatalogueName, searchBreeds } from './breeds';

const BREEDS = [buildBreed()];

test.each(['말티즈', '몰티', '마', ' ＭＡＬＴ ', 'まるちーず', '马尔'])(
  'searchBreeds finds Maltese by %s',
  (text) => {
    expect(searchBreeds(BREEDS, text)).toEqual(BREEDS);
  },
);

test('searchBreeds finds nothing for another breed', () => {
  expect(searchBreeds(BREEDS, 'poodle')).toEqual([]);
});

test('isCatalogueName is true only for a whole name', () => {
  expect(isCatalogueName(BREEDS, '몰티즈')).toBe(true);
  expect(isCatalogueName(BREEDS, '몰티')).toBe(false);
});
