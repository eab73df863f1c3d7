import { focusManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { useToday } from './useNow';

test('useToday changes when the app returns to the foreground after midnight in Seoul', () => {
  jest.useFakeTimers({ now: new Date('2027-03-01T23:50:00+09:00') });
  const { result } = renderHook(useToday);

  act(() => focusManager.setFocused(false));
  jest.setSystemTime(new Date('2027-03-02T00:10:00+09:00'));
  act(() => focusManager.setFocused(true));

  expect(result.current).toBe('2027-03-02');
});
