import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

export interface TokenStorage {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  remove(): Promise<void>;
}

const SESSION_KEY = 'session';

// The iOS keychain survives a reinstall and AsyncStorage does not, so a keychain entry without
// this marker belongs to a previous installation.
const MARKER_KEY = 'hasStoredSession';

export const tokenStorage: TokenStorage = {
  async read() {
    const hasMarker = (await AsyncStorage.getItem(MARKER_KEY)) !== null;
    return hasMarker ? SecureStore.getItemAsync(SESSION_KEY) : null;
  },
  async write(value) {
    await SecureStore.setItemAsync(SESSION_KEY, value, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    await AsyncStorage.setItem(MARKER_KEY, 'true');
  },
  async remove() {
    await AsyncStorage.removeItem(MARKER_KEY);
    await SecureStore.deleteItemAsync(SESSION_KEY);
  },
};
