import type { TokenStorage } from '@/device/tokenStorage';

import { STORAGE_KEYS } from '../storageKeys';

export const fakeTokenStorage: TokenStorage = {
  read: async () => localStorage.getItem(STORAGE_KEYS.session),
  write: async (value) => localStorage.setItem(STORAGE_KEYS.session, value),
  remove: async () => localStorage.removeItem(STORAGE_KEYS.session),
};
