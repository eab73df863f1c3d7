import type { DogSummary, UserResponse } from '@/network/generated';

export function buildUser(overrides: Partial<UserResponse> = {}): UserResponse {
  return {
    id: 'user-1',
    authId: 'jiwoo@example.org',
    displayAuthId: 'jiwoo@example.org',
    contactPhone: null,
    displayContactPhone: '',
    displayName: 'Jiwoo',
    role: 'guardian',
    locale: 'en',
    boneBalance: 0,
    isSuspended: false,
    createdAt: '2027-01-01T00:00:00Z',
    consents: ['terms', 'privacy', 'age'],
    hasRequiredConsents: true,
    ...overrides,
  };
}

export function buildSession(userId = 'user-1') {
  return { userId, accessToken: 'access-token', refreshToken: 'refresh-token' };
}

export function buildDogSummary(overrides: Partial<DogSummary> = {}): DogSummary {
  return {
    id: 'dog-1',
    name: 'Bori',
    breed: 'mixed',
    weightKg: 8.2,
    sizeClass: 'M',
    photoUrl: null,
    appearance: { coat: 'apricot', ears: 'drop' },
    isVirtual: false,
    ...overrides,
  };
}
