import type { TestUser } from './fixtures';

const DEFAULT_DOG = { name: 'Bori', breed: 'mixed', sex: 'female', neutered: true, weightKg: 8.2 };

/** Creates a dog of size M. `overrides` are fields of `POST /dogs`. */
export function createDog(owner: TestUser, overrides: object = {}) {
  return owner.api.post('/dogs', { ...DEFAULT_DOG, ...overrides });
}
