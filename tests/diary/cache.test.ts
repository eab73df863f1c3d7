import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook, waitFor } from '@testing-library/react-native';

import { useDiaryEntries } from '@/hooks/diaryEntries';
import { startCachePersistence } from '@/query/persistence';
import { createPage, createWrapper, mockApi } from '@/testing';
import { buildFiveYearsOfWeights } from '@/testing/diaryBuilders';

test('five years of daily weights are fetched in pages and stored in under 500 kB', async () => {
  const entries = buildFiveYearsOfWeights();
  mockApi('GET /dogs/:dogId/diary-entries', ({ query }) => {
    const startIndex = Number(query.cursor ?? 0);
    const endIndex = startIndex + Number(query.limit);
    const nextCursor = endIndex < entries.length ? String(endIndex) : null;
    return createPage(entries.slice(startIndex, endIndex), nextCursor);
  });
  const wrapper = createWrapper();
  const stopPersistence = startCachePersistence('user-1');

  renderHook(() => useDiaryEntries('dog-1'), { wrapper });

  await waitFor(async () => {
    const cacheText = await AsyncStorage.getItem('queryCache');
    expect(cacheText?.match(/"valueKg"/g)?.length).toBe(1826);
    expect(cacheText?.length).toBeLessThan(500_000);
  });
  stopPersistence();
});
