import AsyncStorage from '@react-native-async-storage/async-storage';

import { tokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key: string) => keychain.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => keychain.set(key, value),
    deleteItemAsync: async (key: string) => keychain.delete(key),
  };
});

beforeEach(() => tokenStorage.write('tokens'));

test('read returns what was written', async () => {
  expect(await tokenStorage.read()).toBe('tokens');
});

test('read returns null after remove', async () => {
  await tokenStorage.remove();

  expect(await tokenStorage.read()).toBeNull();
});

test('read ignores a keychain entry that survived a reinstall', async () => {
  await AsyncStorage.clear();

  expect(await tokenStorage.read()).toBeNull();
});
