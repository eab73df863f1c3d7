import { onlineManager } from '@tanstack/react-query';
import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { getSession, setSession } from '@/stores/sessionStore';
import { createErrorResponse, createNetworkError, mockApi } from '@/testing/mockApi';

import { apiClient } from './apiClient';

const EXPIRED_SESSION = { userId: 'user-1', accessToken: 'expired', refreshToken: 'refresh-1' };
const ROTATED_TOKENS = { accessToken: 'fresh', refreshToken: 'refresh-2' };

function mockProtectedRoute() {
  return mockApi('GET /dogs', ({ headers }) =>
    headers.get('Authorization') === 'Bearer fresh'
      ? { items: [] }
      : createErrorResponse(401, 'unauthorized'),
  );
}

beforeEach(() => setSession(EXPIRED_SESSION));

test('four concurrent 401 responses cause one refresh and four retries', async () => {
  const dogRequests = mockProtectedRoute();
  const refreshRequests = mockApi('POST /auth/refresh', ROTATED_TOKENS);

  const responses = await Promise.all([1, 2, 3, 4].map(() => apiClient.get('/dogs')));

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
  expect(refreshRequests).toHaveLength(1);
  expect(dogRequests).toHaveLength(8);
});

test('a refresh sends the refresh token and stores the rotated tokens', async () => {
  mockProtectedRoute();
  const refreshRequests = mockApi('POST /auth/refresh', ROTATED_TOKENS);

  await apiClient.get('/dogs');

  expect(refreshRequests[0].headers.get('Authorization')).toBe('Bearer refresh-1');
  expect(getSession()).toEqual({ userId: 'user-1', ...ROTATED_TOKENS });
});

test('a refused refresh ends the session', async () => {
  mockProtectedRoute();
  mockApi('POST /auth/refresh', createErrorResponse(401, 'unauthorized'));

  await expect(apiClient.get('/dogs')).rejects.toMatchObject({ status: 401 });

  expect(getSession()).toBeNull();
});

test('a refresh that times out is an offline error and keeps the session', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  mockProtectedRoute();
  mockApi('POST /auth/refresh', () => {
    jest.advanceTimersByTime(15_000);
    return new Promise(() => {});
  });

  await expect(apiClient.get('/dogs')).rejects.toMatchObject({ code: 'offline' });

  expect(getSession()).toEqual(EXPIRED_SESSION);
});

test('a request is not repeated for a user who signed in while it was in flight', async () => {
  const dogRequests = mockApi('GET /dogs', () => {
    setSession({ userId: 'user-2', ...ROTATED_TOKENS });
    return createErrorResponse(401, 'unauthorized');
  });

  await expect(apiClient.get('/dogs')).rejects.toMatchObject({ status: 401 });

  expect(dogRequests).toHaveLength(1);
});

test('an unreachable server counts as offline', async () => {
  mockApi('GET /dogs', createNetworkError);

  await expect(apiClient.get('/dogs')).rejects.toMatchObject({ code: 'offline', status: null });

  expect(onlineManager.isOnline()).toBe(false);
});

test("an error response rejects with the server's code and details", async () => {
  mockApi('POST /bookings', createErrorResponse(409, 'capacity_full', { date: '2027-03-06' }));

  await expect(apiClient.post('/bookings')).rejects.toMatchObject({
    status: 409,
    code: 'capacity_full',
    details: { date: '2027-03-06' },
  });
});

test('a request times out after 15 seconds with the code timeout', async () => {
  const adapter = jest.fn((config: InternalAxiosRequestConfig) =>
    Promise.reject(new AxiosError('timeout exceeded', AxiosError.ETIMEDOUT, config)),
  );

  await expect(apiClient.get('/dogs', { adapter })).rejects.toMatchObject({ code: 'timeout' });

  expect(adapter).toHaveBeenCalledWith(expect.objectContaining({ timeout: 15_000 }));
});
