import { onlineManager } from '@tanstack/react-query';
import { act, renderHook, screen } from '@testing-library/react-native';

import { ApiError } from '@/network/apiError';
import { createWrapper } from '@/testing';

import { useApiMutation } from './useApiMutation';

function renderMutation(mutationFn: jest.Mock) {
  const { result } = renderHook(() => useApiMutation<unknown, string>({ mutationFn }), {
    wrapper: createWrapper(),
  });
  return (variables: string) => act(() => result.current.mutateAsync(variables).catch(() => {}));
}

function countIdempotencyKeys(mutationFn: jest.Mock) {
  return new Set(mutationFn.mock.calls.map(([, { headers }]) => headers['Idempotency-Key'])).size;
}

test.each([
  ['a timeout', new ApiError('timeout', null), 1],
  ['a server error', new ApiError('internal_error', 500), 1],
  ['a refusal', new ApiError('conflict', 409), 2],
])('repeating an action after %s uses the expected number of keys', async (_, error, keyCount) => {
  const mutationFn = jest.fn().mockRejectedValueOnce(error);
  const mutate = renderMutation(mutationFn);

  await mutate('Bori');
  await mutate('Bori');

  expect(countIdempotencyKeys(mutationFn)).toBe(keyCount);
});

test('changed input after a timeout gets a new key', async () => {
  const mutationFn = jest.fn().mockRejectedValueOnce(new ApiError('timeout', null));
  const mutate = renderMutation(mutationFn);

  await mutate('Bori');
  await mutate('Mochi');

  expect(countIdempotencyKeys(mutationFn)).toBe(2);
});

test('repeating a successful action gets a new key', async () => {
  const mutationFn = jest.fn();
  const mutate = renderMutation(mutationFn);

  await mutate('Bori');
  await mutate('Bori');

  expect(countIdempotencyKeys(mutationFn)).toBe(2);
});

test('an offline action shows the Offline toast without a request', async () => {
  const mutationFn = jest.fn();
  const mutate = renderMutation(mutationFn);
  act(() => onlineManager.setOnline(false));

  await mutate('Bori');

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(mutationFn).not.toHaveBeenCalled();
});
